import { FONT_STACKS } from '../fontStacks.js';

/** A salon's menu card: a tinted arch, display italics and leader lines. */
export const boutique = {
  id: 'boutique',
  name: 'Boutique',
  premium: true,

  htmlLayout: `
<header class="row">
  <div class="introduction">
    {{>heading}}
    <div class="row parties"><div>{{>client}}</div>{{>facts}}</div>
  </div>
  <div class="arch">{{>logo}}{{>businessName}}{{>businessDetails}}</div>
</header>
{{>wideCharges}}
{{>closing}}`,

  css: `
body { font-family: ${FONT_STACKS.humanist}; font-size: 9pt; }
h1, h2, .business-name, .total-row.primary { font-family: ${FONT_STACKS.displaySerif}; }
h1, h2, .total-row.primary .name { color: var(--accent); font-style: italic; }
h1 { font-size: clamp(26pt, calc(560pt / var(--titleLength)), 54pt); line-height: 1.1; letter-spacing: -.02em; }
h2 { font-size: 13pt; line-height: 1.25; }
.introduction { display: flex; flex: 1; flex-direction: column; justify-content: space-between; gap: 20pt; padding: 8pt 0 16pt; }
.reference { margin-top: 2pt; font-size: 10pt; letter-spacing: .06em; }
.parties { gap: 16pt; }
.client-name, .total-row.strong { font-weight: 700; }
.job-address { margin-top: 10pt; }
.fact + .fact { margin-top: 6pt; }
.facts { flex: none; width: 34%; padding-top: 3pt; }
.fact .label { color: var(--muted); font-size: 8pt; }
.arch { display: flex; flex: none; flex-direction: column; justify-content: center; align-items: center; width: 184pt; min-height: 190pt; padding: 30pt 14pt 14pt; border-radius: 92pt 92pt 0 0; background: var(--tint); text-align: center; }
.arch > div { width: 100%; }
.logo { max-width: 124pt; margin-bottom: 9pt; }
.business-name { margin-bottom: 7pt; color: var(--accent); font-size: clamp(11pt, calc(270pt / var(--nameWordLength)), 18pt); line-height: 1.15; }
.business-details { font-size: 8pt; }
header { border-bottom: .75pt solid var(--accent); }
.lines { margin-top: 18pt; }
.columns { padding-bottom: 5pt; color: var(--accent); font-size: 7.5pt; letter-spacing: .08em; text-transform: uppercase; }
.line { padding: 4.5pt 0; }
.line .description { display: flex; align-items: baseline; gap: 7pt; overflow-wrap: anywhere; }
.line .description::after { content: ""; flex: 1; border-bottom: .75pt solid var(--rule); }
.qr-code { margin: 0 6pt 0 0; }
.summary-row { padding: 14pt 18pt; border-radius: 0 0 26pt 26pt; border-top: .75pt solid var(--accent); background: var(--tint); }
.total-row.primary { font-size: 17pt; }
.remarks { padding: 0 18pt; }
.remarks, .legal, .section.keep { text-align: center; }
.photos { justify-content: center; }
`,

  mobileCss: `
header { padding: 34pt 18pt 16pt; border-radius: 132pt 132pt 0 0; background: var(--tint); text-align: center; }
.identity { justify-content: center; padding: 0 36pt; }
.business-name { flex-basis: 100%; font-size: 16pt; }
.business-name, .headline .figure, h1 { color: var(--accent); }
.lines, .totals { border-color: var(--accent); }
`,

  thumbnail: `
<path d="M60 52V25.5a15.5 15.5 0 0 1 31 0V52zM9 101h82v17a6 6 0 0 1-6 6H15a6 6 0 0 1-6-6z" fill="{{tint}}"/>
<circle cx="75.5" cy="24" r="4.5" fill="{{brand}}"/>
<path d="M11 15h34l-2 7H9z" fill="{{accent}}"/>
<path d="M66 34h19M68 116h18" stroke="{{accent}}" stroke-width="2.6"/>
<path d="M9 52h82M9 101h82" stroke="{{accent}}" stroke-width=".6"/>
<path d="M43 62h34M35 72h42M47 82h30M39 92h38" stroke="{{rule}}" stroke-width=".5"/>
<path d="M9 39h20M9 44h26M67 40h17M69 44h13M9 61h32M80 61h11M9 71h24M80 71h11M9 81h36M80 81h11M9 91h28M80 91h11M14 108h26M14 113h20M62 108h24" stroke="{{rule}}" stroke-width="2"/>`,
};
