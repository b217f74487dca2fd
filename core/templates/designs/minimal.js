import { FONT_STACKS } from '../fontStacks.js';

/** Labels hang in a left gutter. No fills, so it uses the least ink. */
export const minimal = {
  id: 'minimal',
  name: 'Minimal',
  premium: false,

  htmlLayout: `
<header>
  <div class="gutter">{{>logo}}{{^logoUrl}}<div class="dash"></div>{{/logoUrl}}</div>
  <div>{{>businessName}}{{>heading}}</div>
</header>
{{>facts}}
{{>sender}}
{{>client}}
{{>wideCharges}}
{{>closing}}`,

  css: `
body { font-family: ${FONT_STACKS.sans}; font-size: 9pt; }
main { padding-left: 112pt; }
header { display: flex; margin-left: -112pt; font-size: 22pt; line-height: 1.18; letter-spacing: -.015em; }
.gutter { flex: none; width: 112pt; padding: 3pt 16pt 0 0; }
.dash { width: 30pt; margin-top: 8pt; border-top: 4.5pt solid var(--brand); }
.logo { max-height: 46pt; }
.business-name, .client-name, h2, .total-row.strong { font-weight: 500; }
.heading { display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 7pt; font-weight: 300; }
.number { color: var(--accent); }
.mark { font-weight: 500; vertical-align: 4pt; }
.facts { display: flex; flex-wrap: wrap; gap: 6pt 0; margin: 18pt 0 12pt; }
.fact { width: 33.33%; padding-right: 10pt; }
.label { color: var(--muted); }
h2 { float: left; width: 100pt; margin: 0 0 0 -112pt; color: var(--accent); }
.sender, .client, .job-address { display: flow-root; margin-left: -112pt; padding: 8pt 0 9pt 112pt; border-top: .75pt solid var(--rule); }
.sender-name { display: none; }
.business-details { display: flex; }
.business-details > div { flex: 0 1 auto; min-width: 33.33%; padding-right: 10pt; }
.business-details > div:empty { display: none; }
.lines { margin: 8pt 0 0 -112pt; padding-left: 112pt; border-top: .75pt solid var(--ink); }
.short .lines { margin-top: 8pt; }
.columns { padding: 8pt 0 4pt; }
.line { padding: 4.5pt 0; border-bottom: .75pt solid var(--rule); }
.summary { padding-top: 8pt; }
.summary-row { gap: 20pt; }
.summary-row .totals { min-width: 48%; max-width: 70%; }
.total-row.primary { margin-top: 6pt; padding-top: 7pt; border-top: .75pt solid var(--ink); font-weight: 500; }
.total-row.primary .figure { color: var(--accent); font-size: 22pt; font-weight: 300; line-height: 1.15; letter-spacing: -.015em; }
.payment { flex: 1; gap: 0; }
.qr-code { min-width: 118pt; margin-left: -118pt; }
.qr-code + .payment-details h2 { float: none; margin: 0 0 2pt; }
.remarks { display: block; }
.remarks .text { font-size: inherit; }
`,

  mobileCss: `
.headline { margin-top: 26pt; }
.headline .label, .headline .caption { color: var(--muted); }
.heading { margin-top: 16pt; padding-top: 10pt; border-top: .75pt solid var(--ink); }
.number { color: var(--accent); }
`,

  thumbnail: `
<path d="M9 14h8" stroke="{{brand}}" stroke-width="2"/>
<path d="M29 14h42" stroke="{{ink}}" stroke-width="4"/>
<path d="M29 21h30M70 112h21" stroke="{{accent}}" stroke-width="3.4"/>
<path d="M9 43h9M9 56h9M9 124h11" stroke="{{accent}}" stroke-width="1.6"/>
<path d="M9 38h82M9 51h82M9 65h82M50 106h41" stroke="{{ink}}" stroke-width=".4"/>
<path d="M29 32h13M50 32h13M29 43h16M50 43h16M29 56h22M29 60h16M29 72h32M81 72h10M29 79h24M81 79h10M29 86h36M81 86h10M29 93h28M81 93h10M81 101h10M29 124h40" stroke="{{rule}}" stroke-width="1.8"/>`,
};
