import Mustache from 'mustache';

const CSS_PX_PER_POINT = 4 / 3;

const HTML_ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const PAGE_LAYOUT = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width={{viewportWidth}}">
<meta name="format-detection" content="telephone=no, address=no, email=no, date=no">
<meta name="color-scheme" content="only light">
<title>{{title}}</title>
<style>{{{css}}}</style>
</head>
<body>{{{body}}}</body>
</html>`;

// Mustache's default also escapes "/" and "=", which inflates data URIs.
const escapeHtml = value =>
  String(value).replace(/[&<>"']/g, character => HTML_ENTITIES[character]);

export function renderMarkup(layout, view, partials) {
  return Mustache.render(layout, view, partials, { escape: escapeHtml });
}

/** Wraps trusted `body` and `css` in a page, `width` points wide, that can load and run nothing. */
export function renderHtmlPage({ title, width, css, body }) {
  const viewportWidth = Math.round(width * CSS_PX_PER_POINT);
  return renderMarkup(PAGE_LAYOUT, { title, viewportWidth, css, body });
}
