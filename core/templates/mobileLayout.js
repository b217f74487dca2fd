import { FONT_STACKS } from './fontStacks.js';

export const MOBILE_LAYOUT = `
<header>
  <div class="identity">{{>logo}}{{>businessName}}</div>
  {{>headline}}
</header>
{{>heading}}
{{>facts}}
{{>client}}
{{>narrowCharges}}
{{>closing}}
{{>sender}}`;

// Tuned for file size. Every font face embeds a subset, so text has one face and
// takes its hierarchy from size and color. Unkerned text at a whole pixel size
// is written as one run; otherwise Chromium positions each glyph.
export const MOBILE_CSS = `
body { font-family: ${FONT_STACKS.sans}; font-size: 15px; line-height: 1.4; font-kerning: none; }
h2, .calculation, .caption, .currency-note, .legal { font-size: 14px; }
h2 { color: var(--accent); }
.description { white-space: break-spaces; }
.identity { display: flex; flex-wrap: wrap; align-items: center; gap: 6pt 9pt; }
.logo { max-height: 32pt; }
.business-name { flex: 1 1 55%; font-size: 14pt; line-height: 1.2; }
.headline { margin-top: 14pt; }
.headline .figure { font-size: min(32pt, calc(350pt / var(--headlineLength))); line-height: 1.2; }
.headline .caption { color: inherit; font-size: inherit; }
.heading { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 0 10pt; padding: 16pt 0 5pt; font-size: 15pt; }
.fact { display: flex; justify-content: space-between; gap: 12pt; padding: 1pt 0; }
.fact .label { flex: none; color: var(--muted); }
.fact .value { text-align: right; }
.client, .job-address, .sender { padding-top: 12pt; }
thead { display: none; }
.lines { margin-top: 14pt; border-top: .75pt solid var(--ink); }
.line { padding-top: 8pt; }
.summary { padding-top: 9pt; }
.totals { padding-top: 7pt; border-top: .75pt solid var(--ink); }
.total-row.primary { color: var(--accent); font-size: 15pt; }
.payment { flex-direction: column-reverse; gap: 4pt; }
.payment-details { flex: none; width: 100%; }
.remarks { display: block; }
.remarks .text { font-size: inherit; }
.photos { flex-wrap: wrap; }
.photos img { max-width: 100%; max-height: 200pt; }
`;
