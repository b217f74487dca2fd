const tableColumns = `
<div class="columns cells label">
  <div class="position">No.</div>
  <div class="description">Description</div>
  <div class="quantity">Qty</div>
  {{#hasUnits}}<div class="unit">Unit</div>{{/hasUnits}}
  <div class="unit-price">Price</div>
  {{#taxColumn}}<div class="tax-rate text">{{.}}</div>{{/taxColumn}}
  <div class="amount">Amount</div>
</div>`;

const tableLine = `
<div class="line{{#isLong}} breakable{{/isLong}}">
  {{#isLong}}<div class="prose text">{{description}}</div>{{/isLong}}
  <div class="cells">
    <div class="position">{{position}}</div>
    <div class="description text">{{^isLong}}{{description}}{{/isLong}}</div>
    <div class="quantity">{{quantity}}</div>
    {{#hasUnits}}<div class="unit text">{{unit}}</div>{{/hasUnits}}
    <div class="unit-price">{{unitPrice}}</div>
    {{#taxColumn}}<div class="tax-rate">{{taxRate}}</div>{{/taxColumn}}
    <div class="amount">{{amount}}</div>
  </div>
</div>`;

const listColumns = `
<div class="columns cells label">
  <div class="description">Description</div>
  <div class="amount">Amount</div>
</div>`;

const listLine = `
<div class="line{{#isLong}} breakable{{/isLong}}">
  {{#isLong}}
  <div class="prose text">{{description}}</div>
  <div class="cells"><div class="calculation">{{calculation}}</div><div class="amount">{{amount}}</div></div>
  {{/isLong}}
  {{^isLong}}
  <div class="cells"><div class="description text">{{description}}</div><div class="amount">{{amount}}</div></div>
  <div class="calculation">{{calculation}}</div>
  {{/isLong}}
</div>`;

const selectTableOrList = (tableMarkup, listMarkup) =>
  `{{#fitsTable}}${tableMarkup}{{/fitsTable}}{{^fitsTable}}${listMarkup}{{/fitsTable}}`;

// Android repeats a <thead> on each page. iOS does not, and splits table rows,
// so all lines are blocks in one cell. iOS also ignores `page-break-before:
// avoid`, so the last line shares an unbreakable block with the summary.
const buildLinesMarkup = ({ className, columns, line, summary }) => `
<div class="lines ${className}">
  <table role="presentation">
    <thead><tr><td>${columns}</td></tr></thead>
    <tbody><tr><td>
      {{#leadingLines}}${line}{{/leadingLines}}
      <div class="last-block{{^lastLine.isLong}} keep{{/lastLine.isLong}}">
        {{#lastLine}}${line}{{/lastLine}}
        <div class="keep summary">${summary}</div>
      </div>
    </td></tr></tbody>
  </table>
</div>`;

const wideLines = buildLinesMarkup({
  className: selectTableOrList('line-table', 'line-list'),
  columns: selectTableOrList(tableColumns, listColumns),
  line: selectTableOrList(tableLine, listLine),
  summary: `<div class="summary-row">{{>totals}}{{^hasLongPayment}}{{>payment}}{{/hasLongPayment}}</div>`,
});

const narrowLines = buildLinesMarkup({
  className: 'line-list',
  columns: listColumns,
  line: listLine,
  summary: '{{>totals}}',
});

/** The lines, totals and payment details, for a full-width or a narrow column. */
export const LINE_PARTIALS = {
  wideCharges: `${wideLines}{{#hasLongPayment}}{{>paymentSection}}{{/hasLongPayment}}`,
  narrowCharges: `${narrowLines}{{>paymentSection}}`,
};
