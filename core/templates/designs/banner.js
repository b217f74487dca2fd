import { FONT_STACKS } from '../fontStacks.js';

/** A block of brand color carries the name and the amount, over striped rows. */
export const banner = {
  id: 'banner',
  name: 'Banner',
  premium: true,

  htmlLayout: `
<header>
  <div class="identity">{{>logo}}{{>businessName}}</div>
  <div class="row masthead">{{>heading}}{{>headline}}</div>
</header>
{{>facts}}
<div class="row parties">
  {{>client}}
  {{>sender}}
</div>
{{>wideCharges}}
{{>closing}}`,

  css: `
body { font-family: ${FONT_STACKS.humanist}; font-size: 9pt; }
header { padding: 18pt 20pt 14pt; border-radius: 12pt 12pt 0 0; background: var(--brand); color: var(--onBrand); }
.identity { display: flex; flex-wrap: wrap; align-items: center; gap: 8pt 12pt; }
.logo { max-height: 42pt; padding: 5pt; border-radius: 8pt; background: var(--paper); }
.business-name { flex: 1 1 50%; font-size: 14pt; font-weight: 700; line-height: 1.25; }
.masthead { flex-wrap: wrap; align-items: flex-end; gap: 8pt 24pt; margin-top: 14pt; }
.heading { display: flex; flex-direction: column-reverse; }
h1, .headline .figure { font-size: 28pt; font-weight: 700; line-height: 1.2; letter-spacing: -.025em; }
.reference, .headline .label { font-size: 10.5pt; }
.headline { margin-left: auto; text-align: right; }
.headline .caption { display: none; }
.facts { display: flex; flex-wrap: wrap; gap: 3pt 24pt; padding: 8pt 20pt; border-radius: 0 0 12pt 12pt; background: var(--tint); }
.fact { display: flex; gap: 6pt; }
.fact .label { flex: none; color: var(--muted); }
.fact .value, .client-name, .sender-name, .total-row.strong, .line .amount { font-weight: 700; }
h2, .columns { color: var(--accent); font-size: 8.5pt; font-weight: 700; }
.parties { padding: 14pt 20pt 0; }
.parties > div { flex: 5; }
.parties > .job-address { flex: 3; }
.client-name, .sender-name { font-size: 10.5pt; }
.business-details { color: inherit; }
.lines { margin-top: 10pt; }
.columns, .line { padding: 3.75pt 20pt; }
td > .line:nth-child(odd), .last-block:nth-child(odd) .line { background: var(--tint); }
.summary, .section { padding-left: 20pt; }
.section, .total-row, .currency-note { padding-right: 20pt; }
.summary-row .totals { min-width: 46%; }
.total-row { padding-left: 14pt; }
.total-row.primary { margin: 6pt 0 2pt; padding-top: 8pt; padding-bottom: 8pt; border-radius: 8pt; background: var(--brand); color: var(--onBrand); font-size: 12pt; font-weight: 700; }
`,

  mobileCss: `
header { padding: 16pt; border-radius: 12pt; background: var(--brand); color: var(--onBrand); }
.logo { max-height: 36pt; padding: 3pt; background: var(--paper); }
.headline { margin-top: 20pt; }
`,

  thumbnail: `
<rect x="8" y="9" width="84" height="42" rx="4" fill="{{tint}}"/>
<path d="M8 42V13a4 4 0 0 1 4-4h76a4 4 0 0 1 4 4v29z" fill="{{brand}}"/>
<rect x="13" y="14" width="8" height="8" rx="2" fill="{{paper}}"/>
<path d="M24 18h24" stroke="{{onBrand}}" stroke-width="2.4"/>
<path d="M13 34h22M61 34h26" stroke="{{onBrand}}" stroke-width="5"/>
<rect x="8" y="71" width="84" height="8" rx="2" fill="{{tint}}"/>
<rect x="8" y="87" width="84" height="8" rx="2" fill="{{tint}}"/>
<path d="M13 58h22M13 63h28M53 58h22M53 63h26M13 75h38M76 75h11M13 83h28M76 83h11M13 91h42M76 91h11M13 99h32M76 99h11M59 109h28" stroke="{{rule}}" stroke-width="2"/>
<rect x="54" y="114" width="38" height="9" rx="3" fill="{{brand}}"/>`,
};
