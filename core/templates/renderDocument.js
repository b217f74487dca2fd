import { BASE_CSS, buildScreenCss, buildVariablesCss } from './baseCss.js';
import { getTemplate } from './catalog.js';
import { renderHtmlPage, renderMarkup } from './htmlPage.js';
import { MOBILE_CSS, MOBILE_LAYOUT } from './mobileLayout.js';
import { buildDocumentName } from './naming.js';
import { getPageMargin, pageSize } from './pageFormats.js';
import { buildPalette } from './palette.js';
import { PARTIALS } from './partials.js';
import { getMaxLength } from './plainText.js';
import { buildViewModel } from './view/viewModel.js';

const BODY_LAYOUT = `<main class="{{#isVoid}}struck{{/isVoid}} {{#isShort}}short{{/isShort}}">{{>layout}}</main>`;

function selectDesign(templateId, format) {
  const template = getTemplate(templateId);
  return format === 'mobile'
    ? { layout: MOBILE_LAYOUT, css: MOBILE_CSS + template.mobileCss }
    : { layout: template.htmlLayout, css: template.css };
}

// Designs scale their largest type by these character counts.
const measureDisplayText = ({ title, headline, business }) => ({
  titleLength: title.length,
  headlineLength: headline.amount.length,
  nameWordLength: getMaxLength(business.name.split(/\s/), 1),
});

/**
 * Renders `document` in its template as self-contained HTML, for print and screen.
 *
 * `options` is `{format, locale, sourceEstimate?, purpose?}`. Images are data
 * URIs: `businessSnapshot.logoUrl`, `businessSnapshot.logoThumbnailUrl` and
 * `printedPhotos` (`[{url, thumbnailUrl}]`), all optional.
 */
export function renderDocument(document, options) {
  const { format } = options;
  const { width } = pageSize(format);
  const { layout, css } = selectDesign(document.templateId, format);
  const view = buildViewModel(document, options);
  const variablesCss = buildVariablesCss({
    ...buildPalette(document.businessSnapshot.brandColor),
    ...view.columnLengths,
    ...measureDisplayText(view),
  });
  const screenCss = buildScreenCss({ width, margin: getPageMargin(format) });

  return renderHtmlPage({
    title: buildDocumentName(document, options),
    width,
    css: variablesCss + BASE_CSS + css + screenCss,
    body: renderMarkup(BODY_LAYOUT, view, { ...PARTIALS, layout }),
  });
}
