import { FONT_STACKS } from '../fontStacks.js';

/** A page from a job book: a ruled form in brand ink, filled in by typewriter. */
export const docket = {
  id: 'docket',
  name: 'Docket',
  premium: false,

  htmlLayout: `
<header class="row">
  <div class="identity">{{>logo}}{{>businessName}}</div>
  {{>heading}}
</header>
<div class="form">
  <div class="boxes">{{>sender}}{{>client}}</div>
  {{>facts}}
</div>
{{>wideCharges}}
{{>closing}}`,

  css: `
body { font-family: ${FONT_STACKS.monospace}; font-size: 8.5pt; }
h1, h2, .label, .business-name, .mark, .total-row.primary .name { font-family: ${FONT_STACKS.condensed}; font-weight: 700; }
h2, .label { color: var(--accent); font-size: 8pt; letter-spacing: .06em; text-transform: uppercase; }
header { align-items: center; }
.identity { display: flex; flex: 1; flex-wrap: wrap; align-items: center; gap: 6pt 12pt; }
.logo { max-height: 44pt; }
.business-name { flex: 1 1 55%; font-size: 21pt; line-height: 1.1; }
.heading { flex: none; min-width: 130pt; max-width: 45%; border: 1.5pt solid var(--accent); text-align: center; }
h1 { padding: 3pt 14pt; background: var(--brand); color: var(--onBrand); font-size: 15pt; letter-spacing: .02em; }
.reference { padding: 4pt 12pt; font-size: 12pt; }
.business-details, .line .unit { color: inherit; }
.line-table .unit { margin-left: 0; }
.form { margin-top: 16pt; border: 1.5pt solid var(--accent); }
.boxes, .facts { display: flex; }
.facts { border-top: .75pt solid var(--accent); }
.boxes > div, .fact { flex: 1; padding: 6pt 9pt 8pt; }
.boxes > div + div, .fact + .fact { border-left: .75pt solid var(--accent); }
.lines { margin-top: 12pt; }
.cells { align-items: stretch; gap: 0; }
.cells > div, .line .prose { box-sizing: content-box; padding: 4.5pt 5.25pt; }
.calculation { padding: 0 5.25pt 4.5pt; }
.line-table .cells > div + div { border-left: .75pt solid var(--accent); }
.columns { border: solid var(--accent); border-width: 1.5pt 1.5pt .75pt; background: var(--tint); }
.position { display: block; flex: none; width: 16pt; color: var(--accent); text-align: right; }
.line { margin-top: -.75pt; border: solid var(--accent); border-width: .75pt 1.5pt; }
.short .line { padding: 0; }
.short .line .cells > div { padding-top: 7.5pt; padding-bottom: 7.5pt; }
.last-block .line { border-bottom-width: 1.5pt; }
.summary { padding-top: 12pt; }
.total-row { padding: 4.5pt 5.25pt 4.5pt 9pt; border: solid var(--accent); border-width: 0 1.5pt .75pt; }
.total-row:first-child { border-top-width: 1.5pt; }
.total-row.primary { border-bottom-width: 1.5pt; background: var(--brand); color: var(--onBrand); font-size: 13pt; }
`,

  mobileCss: `
body { font-family: ${FONT_STACKS.condensed}; font-size: 16px; line-height: 1.3; }
.business-name { font-size: 18pt; }
.headline { padding: 10pt 12pt; border: 1.5pt solid var(--accent); }
.headline .label { color: var(--accent); }
.lines, .totals { border-top: 1.5pt solid var(--accent); }
`,

  thumbnail: `
<path d="M9 16h38" stroke="{{ink}}" stroke-width="4.5"/>
<rect x="9" y="57" width="82" height="6" fill="{{tint}}"/>
<path d="M67 10h24v6H67zM56 113h35v8H56z" fill="{{brand}}"/>
<path d="M12 33h24M12 38h18M53 33h22M53 38h28M12 48h14M53 48h14M19 67h32M19 75h24M19 83h36M19 91h28M80 67h8M80 75h8M80 83h8M80 91h8M9 104h28M9 109h20" stroke="{{rule}}" stroke-width="2"/>
<path d="M67 10h24v12H67zM9 27h82v26H9zM9 43h82M50 27v26M9 57h82v38H9zM9 63h82M9 71h82M9 79h82M9 87h82M16 57v38M62 57v38M77 57v38M56 99h35v22H56zM56 106h35" fill="none" stroke="{{accent}}" stroke-width=".6"/>`,
};
