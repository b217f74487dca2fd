import { createHash } from 'node:crypto';

import Mustache from 'mustache';

import { STYLES } from './styles.js';

const NAVIGATION_LINKS = [
  { path: 'privacy', label: 'Privacy' },
  { path: 'terms', label: 'Terms' },
  { path: 'delete-account', label: 'Delete account' },
];

// Links are relative, because the path prefix depends on the hosting origin.
const LAYOUT = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · Chalkbill</title>
<style>{{{styles}}}</style>
</head>
<body>
<header>
  <a class="brand" href="privacy">
    <svg width="36" height="36" viewBox="0 0 100 100" aria-hidden="true">
      <rect width="100" height="100" rx="28" fill="#8a3ffc"/>
      <path d="M34 21H66a6 6 0 0 1 6 6V79l-7.33-5-7.34 5L50 74l-7.33 5-7.34-5L28 79V27a6 6 0 0 1 6-6Z" fill="#fff"/>
      <path d="M36 49h5l7 8 16-20" fill="none" stroke="#5e1bdb" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>
    Chalkbill
  </a>
  <nav>
    {{#links}}<a href="{{path}}"{{#isCurrent}} aria-current="page"{{/isCurrent}}>{{label}}</a>{{/links}}
  </nav>
</header>
<main>
  <h1>{{title}}</h1>
  {{> content}}
</main>
<footer>
  Chalkbill is run by {{operator.name}}, {{operator.address}}.<br>
  Questions? Write to {{> contactLink}}.
</footer>
</body>
</html>`;

const CONTACT_LINK =
  '<a href="mailto:{{operator.email}}">{{operator.email}}</a>';

const STYLES_HASH = createHash('sha256').update(STYLES).digest('base64');

export const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${STYLES_HASH}'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/** Renders a `{path, title, content}` page. Every value in `view` is escaped. */
export const renderPage = ({ path, title, content }, view) =>
  Mustache.render(
    LAYOUT,
    {
      ...view,
      title,
      styles: STYLES,
      links: NAVIGATION_LINKS.map(link => ({
        ...link,
        isCurrent: link.path === path,
      })),
    },
    { content, contactLink: CONTACT_LINK },
  );
