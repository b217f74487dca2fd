import { FONT_STACKS } from '../fontStacks.js';

/** A site signboard: very large condensed type between heavy rules. */
export const poster = {
  id: 'poster',
  name: 'Poster',
  premium: true,

  htmlLayout: `
<header>
  <div class="row identity">{{>businessName}}{{>logo}}</div>
  {{>heading}}
</header>
<div class="row strip">{{>facts}}{{>headline}}</div>
<div class="row parties">{{>client}}{{>sender}}</div>
{{>wideCharges}}
{{>closing}}`,

  css: `
body { font-family: ${FONT_STACKS.sans}; font-size: 9pt; }
.heading, h2, .label, .business-name, .client-name, .sender-name, .strip, .position, .line .amount, .total-row.strong, .total-row.primary { font-family: ${FONT_STACKS.condensed}; font-weight: 700; }
h2, .label { font-size: 8.5pt; letter-spacing: .05em; text-transform: uppercase; }
.identity { align-items: flex-start; padding-top: 9pt; border-top: 7.5pt solid var(--ink); }
.business-name { font-size: 19pt; line-height: 1.15; }
.logo { flex: none; max-height: 40pt; }
.heading { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 0 20pt; padding-bottom: 3pt; }
h1 { font-size: clamp(30pt, calc(700pt / var(--titleLength)), 70pt); line-height: 1.05; letter-spacing: -.03em; }
.reference { font-size: 19pt; }
.mark { border-width: 2.25pt; font-size: 16pt; }
.strip { align-items: center; padding: 8pt 14pt; background: var(--brand); color: var(--onBrand); }
.facts { display: flex; flex-wrap: wrap; gap: 5pt 22pt; }
.fact .value { font-size: 12.5pt; line-height: 1.25; }
.headline { flex: none; text-align: right; }
.headline .figure { font-size: 27pt; line-height: 1.05; }
.headline .caption { display: none; }
.parties { padding-top: 13pt; }
.parties > div { flex: 5; }
.parties > .job-address { flex: 3; }
h2 { margin-bottom: 1pt; color: var(--accent); }
.client-name, .sender-name { font-size: 13pt; line-height: 1.3; }
.business-details { color: inherit; }
.lines { margin-top: 10pt; }
.columns { padding-bottom: 4pt; border-bottom: 3pt solid var(--ink); }
.position { display: block; flex: none; width: 18pt; }
.line { padding: 3.75pt 0; border-bottom: .75pt solid var(--ink); }
.line .position { color: var(--accent); }
.line .amount, .line .position, .total-row.strong { font-size: 11pt; line-height: 1.2; }
.total-row.primary { margin: 6pt 0 2pt; padding: 6pt 11pt; background: var(--ink); color: var(--paper); font-size: 17pt; }
`,

  mobileCss: `
body { font-family: ${FONT_STACKS.condensed}; font-size: 16px; line-height: 1.3; }
header { padding-top: 9pt; border-top: 6pt solid var(--ink); }
.business-name { font-size: 18pt; }
.headline { padding: 11pt 14pt; background: var(--brand); color: var(--onBrand); }
.headline .figure { font-size: min(44pt, calc(430pt / var(--headlineLength))); line-height: 1.1; }
h1 { font-size: 26pt; }
.lines, .totals { border-top-width: 3pt; }
`,

  thumbnail: `
<path d="M9 11h82M9 17h30" stroke="{{ink}}" stroke-width="2.6"/>
<path d="M9 24h52v15H9zM55 114h36v10H55z" fill="{{ink}}"/>
<rect x="9" y="43" width="82" height="13" fill="{{brand}}"/>
<path d="M66 49.5h21" stroke="{{onBrand}}" stroke-width="5"/>
<path d="M9 76h82" stroke="{{ink}}" stroke-width="1.4"/>
<path d="M9 84h82M9 92h82M9 100h82M9 108h82" stroke="{{ink}}" stroke-width=".4"/>
<path d="M9 63h22M9 68h28M53 63h22M53 68h26M9 80h40M80 80h11M9 88h30M80 88h11M9 96h44M80 96h11M9 104h34M80 104h11M9 116h26M9 121h20" stroke="{{rule}}" stroke-width="2"/>`,
};
