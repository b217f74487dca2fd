import { FONT_STACKS } from '../fontStacks.js';

/** The familiar business invoice: two-sided header and a ruled table. */
export const classic = {
  id: 'classic',
  name: 'Classic',
  premium: false,

  htmlLayout: `
<header class="row">
  <div class="identity">{{>logo}}<div>{{>businessName}}{{>businessDetails}}</div></div>
  <div class="masthead">{{>heading}}{{>headline}}</div>
</header>
<div class="row parties">{{>client}}{{>facts}}</div>
{{>wideCharges}}
{{>closing}}`,

  css: `
body { font-family: ${FONT_STACKS.sans}; }
h2, .columns, .headline .label { color: var(--accent); font-size: 7.5pt; font-weight: 700; letter-spacing: .07em; text-transform: uppercase; }
.identity { display: flex; flex: 1; flex-wrap: wrap; align-items: flex-start; gap: 10pt 14pt; }
.identity > div { flex: 1 1 62%; }
.logo { max-height: 58pt; }
.business-name { margin-bottom: 3pt; font-size: 15pt; font-weight: 700; line-height: 1.25; }
.masthead { display: flex; flex: none; flex-direction: column; justify-content: space-between; gap: 14pt; max-width: 55%; text-align: right; }
h1 { color: var(--accent); font-size: 32pt; font-weight: 300; line-height: 1; letter-spacing: -.015em; }
.reference { margin-top: 5pt; font-size: 11pt; }
.headline .figure { font-size: 19pt; font-weight: 700; line-height: 1.2; }
.headline .caption { display: none; }
.parties { margin-top: 16pt; padding-top: 16pt; border-top: 1.5pt solid var(--brand); }
.client, .job-address { flex: auto; }
.client-name { font-size: 11pt; font-weight: 700; }
.facts { flex: none; width: 42%; margin-left: auto; }
.job-address + .facts { width: 32%; }
.fact { display: flex; justify-content: space-between; gap: 12pt; padding-bottom: 2pt; }
.fact .label { flex: none; color: var(--muted); }
.fact .value { text-align: right; }
.lines { margin-top: 18pt; }
.columns { padding: 7pt 9pt; background: var(--tint); }
.line { padding: 4.5pt 9pt; border-bottom: .75pt solid var(--rule); }
.total-row, .currency-note { padding-right: 9pt; padding-left: 9pt; }
.total-row.strong { font-weight: 700; }
.total-row.primary { margin: 5pt 0 2pt; padding: 7pt 9pt; background: var(--brand); color: var(--onBrand); font-size: 11.5pt; font-weight: 700; }
`,

  mobileCss: `
.headline { padding: 12pt 14pt; background: var(--tint); }
.headline .figure { color: var(--accent); }
`,

  thumbnail: `
<rect x="9" y="10" width="10" height="10" rx="2" fill="{{brand}}"/>
<path d="M66 13h25" stroke="{{accent}}" stroke-width="5"/>
<path d="M9 25h26M72 30h19M9 44h18" stroke="{{ink}}" stroke-width="2.6"/>
<path d="M9 37h82" stroke="{{brand}}"/>
<rect x="9" y="56" width="82" height="7" fill="{{tint}}"/>
<path d="M9 30h20M9 49h24M58 44h33M58 49h33M12 69h40M77 69h11M12 77h30M77 77h11M12 85h44M77 85h11M12 93h34M77 93h11M60 104h28M9 106h26M9 111h20" stroke="{{rule}}" stroke-width="2"/>
<rect x="56" y="109" width="35" height="8" fill="{{brand}}"/>`,
};
