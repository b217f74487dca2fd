import { FONT_STACKS } from './fontStacks.js';
import { renderHtmlPage, renderMarkup } from './htmlPage.js';

/** Renders `text` alone in the top left corner of a page. Sizes are in points. */
export function renderFooterLabel(
  text,
  { width, fontSize, lineHeight, color },
) {
  return renderHtmlPage({
    title: text,
    width,
    css: `body { margin: 0; color: ${color}; font: ${fontSize}pt/${lineHeight}pt ${FONT_STACKS.sans}; white-space: pre; }`,
    body: renderMarkup('<bdi>{{text}}</bdi>', { text }),
  });
}
