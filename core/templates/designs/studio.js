import { FONT_STACKS } from '../fontStacks.js';

/** A column of brand color holds the parties and dates beside the work. */
export const studio = {
  id: 'studio',
  name: 'Studio',
  premium: true,

  htmlLayout: `
<aside>{{>logo}}{{>businessName}}{{>businessDetails}}{{>client}}{{>facts}}</aside>
<div class="content">
  <header class="row">{{>heading}}{{>headline}}</header>
  {{>narrowCharges}}
  {{>closing}}
</div>`,

  css: `
body { font-family: ${FONT_STACKS.sans}; font-size: 9pt; }
aside { float: left; width: 162pt; min-height: 650pt; padding: 18pt 15pt; background: var(--brand); color: var(--onBrand); font-size: 8.5pt; line-height: 1.5; }
.content { margin-left: 186pt; }
h1, .business-name, .client-name, .headline .figure, .total-row.primary { font-family: ${FONT_STACKS.serif}; }
h2, .label { font-size: 7pt; font-weight: 700; letter-spacing: .08em; text-transform: uppercase; }
.content h2, .content .label { color: var(--accent); }
.logo { max-height: 60pt; margin-bottom: 13pt; padding: 6pt; background: var(--paper); }
.business-name { margin-bottom: 8pt; font-size: clamp(10pt, calc(215pt / var(--nameWordLength)), 16pt); line-height: 1.2; }
.business-details { color: inherit; }
.client, .facts { margin-top: 20pt; padding-top: 11pt; border-top: .75pt solid; }
.client-name { margin-bottom: 3pt; font-size: 12pt; line-height: 1.25; }
.job-address, .fact + .fact { margin-top: 11pt; }
.fact .value { font-size: 10pt; }
header.row { flex-wrap: wrap; align-items: flex-end; gap: 12pt 20pt; padding-top: 10pt; }
h1 { font-size: 36pt; line-height: 1.1; letter-spacing: -.025em; }
.reference { margin-top: 2pt; font-size: 11pt; }
.number { color: var(--muted); }
.headline { margin-left: auto; text-align: right; }
.headline .figure { color: var(--accent); font-size: 21pt; line-height: 1.15; }
.headline .caption { display: none; }
.lines { margin-top: 20pt; }
.columns { padding-bottom: 5pt; border-bottom: .75pt solid var(--ink); }
.line { padding: 3.75pt 0; border-bottom: .75pt solid var(--rule); line-height: 1.35; }
.summary { padding-top: 6pt; }
.content .remarks .section:nth-child(2) { flex: 1 1 140pt; }
.total-row.strong { font-weight: 700; }
.total-row.primary { margin-top: 6pt; padding-top: 6pt; border-top: .75pt solid var(--ink); color: var(--accent); font-size: 15pt; }
`,

  mobileCss: `
header { padding: 4pt 0 4pt 14pt; border-left: 20pt solid var(--brand); }
.headline { margin-top: 22pt; }
.headline .figure { color: var(--accent); }
`,

  thumbnail: `
<rect x="8" y="9" width="28" height="120" fill="{{brand}}"/>
<rect x="12" y="13" width="9" height="9" fill="{{paper}}"/>
<path d="M12 28h19M12 33h13M12 48h17M12 53h12M12 68h14M12 77h14" stroke="{{onBrand}}" stroke-width="1.8"/>
<path d="M42 16h28" stroke="{{ink}}" stroke-width="6"/>
<path d="M42 33h21M42 106h14M74 106h17" stroke="{{accent}}" stroke-width="3.6"/>
<path d="M42 44h49M42 100h49" stroke="{{ink}}" stroke-width=".5"/>
<path d="M42 23h13M42 50h30M82 50h9M42 54h12M42 62h24M82 62h9M42 66h12M42 74h32M82 74h9M42 78h12M42 86h26M82 86h9M42 90h12M42 118h34M42 123h24" stroke="{{rule}}" stroke-width="1.8"/>`,
};
