import { FONT_STACKS } from '../fontStacks.js';

/** Engraved stationery: a centered serif masthead and accountant's rules. */
export const letterhead = {
  id: 'letterhead',
  name: 'Letterhead',
  premium: true,

  htmlLayout: `
<header>
  {{>logo}}
  {{>businessName}}
  <div class="business-details">{{#business.detailLines}}<bdi class="text">{{.}}</bdi> {{/business.detailLines}}</div>
</header>
{{>heading}}
<div class="row parties">{{>client}}{{>facts}}</div>
{{>wideCharges}}
{{>closing}}`,

  css: `
body { font-family: ${FONT_STACKS.serif}; font-size: 9pt; }
header { padding-bottom: 12pt; border-bottom: 3pt double var(--accent); text-align: center; }
.logo { max-height: 46pt; margin: 0 auto 8pt; }
.business-name { color: var(--accent); font-size: 22pt; line-height: 1.25; letter-spacing: .015em; }
.business-details { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 13pt; padding: 5pt 24pt 0; font-size: 8.5pt; }
.heading { display: flex; flex-wrap: wrap; justify-content: center; align-items: baseline; gap: 0 9pt; padding: 15pt 0 12pt; }
h1 { font-size: 19pt; font-style: italic; }
.reference { font-size: 11pt; letter-spacing: .04em; }
h2, .columns { color: var(--accent); font-size: 7.5pt; font-weight: 700; letter-spacing: .08em; text-transform: uppercase; }
.client, .job-address { flex: auto; }
.client-name { font-size: 11.5pt; }
.facts { flex: none; width: 42%; margin-left: auto; }
.job-address + .facts { width: 32%; }
.fact { display: flex; align-items: baseline; gap: 5pt; padding-bottom: 2pt; }
.fact::before { content: ""; flex: 1; order: 1; border-bottom: .75pt dotted var(--muted); }
.fact .label { flex: none; }
.fact .value { order: 2; text-align: right; }
.fact .label, .line .unit, .caption, .currency-note { color: var(--muted); font-style: italic; }
.lines { margin-top: 16pt; }
.columns { padding: 5pt 0; border: solid var(--accent); border-width: .75pt 0; }
.line { padding: 4.5pt 0; border-bottom: .75pt solid var(--rule); }
.last-block .line { border-color: var(--accent); }
.total-row.strong { font-weight: 700; }
.total-row.primary { margin: 5pt 0 2pt; padding: 5pt 0; border-top: .75pt solid var(--accent); border-bottom: 3pt double var(--accent); font-size: 12.5pt; font-weight: 700; }
.legal { font-style: italic; text-align: center; }
`,

  mobileCss: `
header { text-align: center; }
.identity { justify-content: center; }
.business-name { flex-basis: 100%; color: var(--accent); font-size: 15pt; letter-spacing: .06em; }
.headline { padding: 11pt 0; border: double var(--accent); border-width: 3pt 0; }
`,

  thumbnail: `
<circle cx="50" cy="14" r="5" fill="{{brand}}"/>
<path d="M27 25h46" stroke="{{accent}}" stroke-width="3.6"/>
<path d="M9 36h82M9 37.6h82M9 66h82M9 71h82M9 101h82M56 111h35M56 120h35M56 121.6h35" stroke="{{accent}}" stroke-width=".6"/>
<path d="M38 45h24M56 115.5h10M76 115.5h15" stroke="{{ink}}" stroke-width="2.6"/>
<path d="M20 31h60M9 54h20M9 59h26M58 54h33M58 59h33M9 76h40M80 76h11M9 83h30M80 83h11M9 90h44M80 90h11M9 97h34M80 97h11M9 110h26M9 115h20M30 130h40" stroke="{{rule}}" stroke-width="1.8"/>`,
};
