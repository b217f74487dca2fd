import { pageSize } from './pageFormats.js';
import { buildViewModel } from './view/viewModel.js';

const MAX_MOBILE_PAGE_HEIGHT = 4800;

// Upper estimates for the mobile layout, in points. A low one only adds a page.
const HEIGHTS = {
  headerAndLabels: 470,
  textLine: 16,
  lineCalculation: 23,
  totalRow: 22,
  payment: 170,
  remarkLabel: 30,
  photo: 215,
};
const DESCRIPTION_LINE_LENGTH = 33;
const FULL_LINE_LENGTH = 42;

const sum = values => values.reduce((total, value) => total + value, 0);

const estimateTextHeight = (texts, lineLength) =>
  HEIGHTS.textLine *
  sum(
    texts
      .filter(Boolean)
      .flatMap(text => text.split('\n'))
      .map(paragraph => Math.floor(paragraph.length / lineLength) + 1),
  );

const listPartyTexts = party =>
  party ? [party.name, ...party.detailLines] : [];

function estimateMobileHeight(view) {
  const remarks = [...view.briefRemarks, ...view.longRemarks];
  const descriptions = view.lines.map(line => line.description);
  const fullWidthTexts = [
    ...listPartyTexts(view.business),
    ...listPartyTexts(view.client),
    ...view.facts.map(fact => fact.value),
    ...remarks.map(remark => remark.text),
    view.jobAddress,
    view.payment?.instructions,
    view.legalNote,
  ];
  return sum([
    HEIGHTS.headerAndLabels,
    estimateTextHeight(descriptions, DESCRIPTION_LINE_LENGTH),
    estimateTextHeight(fullWidthTexts, FULL_LINE_LENGTH),
    HEIGHTS.lineCalculation * view.lines.length,
    HEIGHTS.totalRow * view.totalRows.length,
    HEIGHTS.remarkLabel * remarks.length,
    HEIGHTS.photo * view.photoUrls.length,
    view.payment ? HEIGHTS.payment : 0,
  ]);
}

/**
 * Returns the `{width, height}` to print `document` on. Paper is fixed; a mobile
 * page is cut to its content, which reads as one scroll and compresses better.
 * `options` is that of `renderDocument`.
 */
export function fitPageSize(document, options) {
  const size = pageSize(options.format);
  if (options.format !== 'mobile') {
    return size;
  }
  const contentHeight = estimateMobileHeight(buildViewModel(document, options));
  const pageCount = Math.ceil(contentHeight / MAX_MOBILE_PAGE_HEIGHT);
  return { ...size, height: Math.ceil(contentHeight / pageCount) };
}
