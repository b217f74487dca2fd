// No @page rule: from iOS 18.2 it would replace the printer's margins. Widths
// are fluid because iOS lays out about 7% narrower than Android. Spacing goes
// above a block, never below, so nothing trails onto a blank last page.
export const BASE_CSS = `
* { box-sizing: border-box; margin: 0; min-width: 0; }
html { background: var(--paper); -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; text-size-adjust: none; }
body { color: var(--ink); font-size: 9.5pt; line-height: 1.42; text-align: left; overflow-wrap: break-word; font-synthesis: none; font-variant-ligatures: no-common-ligatures; text-rendering: geometricPrecision; }
h1, h2 { font: inherit; }
h2 { margin-bottom: 3pt; page-break-after: avoid; }
a { display: block; color: var(--accent); text-decoration: none; }
img { object-fit: contain; }
.text { white-space: pre-wrap; unicode-bidi: plaintext; }
.prose { text-align: start; }
.keep, .line { page-break-inside: avoid; }
.line.breakable { page-break-inside: auto; }
.row { display: flex; justify-content: space-between; gap: 24pt; }
.logo { display: block; max-width: min(100%, 190pt); max-height: 52pt; }
.business-name { text-wrap: balance; }
.business-details, .caption, .calculation, .line .unit, .currency-note, .legal { color: var(--muted); }
.mark { display: inline-block; margin-left: 4pt; padding: 0 6pt; border: 1.5pt solid; border-radius: 2pt; font-size: 11pt; letter-spacing: .08em; text-transform: uppercase; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
td { padding: 0; vertical-align: top; }
.cells { display: flex; justify-content: space-between; align-items: baseline; gap: 10pt; }
thead { page-break-after: avoid; }
.position { display: none; }
.description { flex: 1; }
.quantity, .unit-price, .tax-rate, .amount { flex: none; text-align: right; }
.line-table .quantity { width: calc(var(--quantityLength) * 5.8pt); }
.line-table .unit { flex: none; width: calc(var(--unitLength) * 5.2pt); max-width: 12%; margin-left: -4pt; }
.line-table .unit-price { width: calc(var(--unitPriceLength) * 5.8pt); }
.line-table .tax-rate { width: calc(var(--taxRateLength) * 5.8pt); }
.line-table .amount { width: calc(var(--amountLength) * 5.8pt); }
.calculation, .caption, .currency-note, .remarks .text, .legal { font-size: .9em; }

.summary { padding-top: 11pt; page-break-before: avoid; }
.summary-row { display: flex; flex-direction: row-reverse; justify-content: space-between; align-items: flex-start; gap: 28pt; }
.summary-row .totals { flex: none; min-width: 42%; max-width: 56%; }
.total-row { display: flex; justify-content: space-between; align-items: baseline; gap: 14pt; padding: 2.5pt 0; }
.total-row .figure { flex: none; }
.currency-note { padding-top: 3pt; text-align: right; }
.payment { display: flex; align-items: flex-start; gap: 5pt; }
.payment-details { flex: 1; }
.qr-code { flex: none; margin: -3pt 0 0 -6pt; }
.qr-code + .payment-details { padding-top: 4pt; }
.section { padding-top: 12pt; }
.remarks { display: flex; flex-wrap: wrap; gap: 0 24pt; }
.remarks .section { flex: 1 1 140pt; }
/* The second of two remarks aligns with the totals. */
.remarks .section:nth-child(2):last-child { flex: 0 0 42%; }
.photos { display: flex; align-items: flex-start; gap: 8pt; padding-top: 2pt; }
.photos img { max-height: 160pt; }

.short .lines { margin-top: 26pt; }
.short .line { padding-top: 7.5pt; padding-bottom: 7.5pt; }
.short .summary, .short .section { padding-top: 18pt; }
.struck .headline .figure, .struck .primary .figure { text-decoration: line-through; }
`;

/** Draws the sheet's margins on a screen, where no printer adds them. */
export function buildScreenCss({ width, margin }) {
  return `
@media screen {
  body { max-width: ${width}pt; padding: ${margin.top}pt ${margin.right}pt ${margin.bottom}pt ${margin.left}pt; }
}`;
}

export function buildVariablesCss(variables) {
  const declarations = Object.entries(variables).map(
    ([name, value]) => `--${name}: ${value};`,
  );
  return `:root { ${declarations.join(' ')} }`;
}
