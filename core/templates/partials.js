// Every design is assembled from these, so a new field is added once.
// `.text` marks user input: it keeps line breaks and its own direction.
// iOS honors `page-break-inside` only on plain blocks, so each unbreakable
// block (`.line`, `.keep`) wraps its flex row instead of being one.

const logo = `{{#logoUrl}}<img class="logo" src="{{.}}" alt="">{{/logoUrl}}`;

const businessName = `<div class="business-name text">{{business.name}}</div>`;

const partyDetails = `
{{#address}}<div class="address text">{{.}}</div>{{/address}}
<div class="contacts">{{#contacts}}<div class="text">{{#segments}}{{.}}<wbr>{{/segments}}</div>{{/contacts}}</div>
<div class="identifiers">{{#identifiers}}<div class="text">{{.}}</div>{{/identifiers}}</div>`;

const businessDetails = `
<div class="business-details">{{#business}}{{>partyDetails}}{{/business}}</div>`;

const sender = `
{{#business.detailLines.length}}
<div class="sender keep">
  <h2>From</h2>
  <div class="sender-name text">{{business.name}}</div>
  {{>businessDetails}}
</div>
{{/business.detailLines.length}}`;

const heading = `
<div class="heading">
  <h1 class="text">{{title}}</h1>
  <div class="reference"><bdi class="number">{{number}}</bdi>{{#mark}} <span class="mark">{{.}}</span>{{/mark}}</div>
</div>`;

const client = `
{{#client}}
<div class="client">
  <h2>{{label}}</h2>
  <div class="client-name text">{{name}}</div>
  {{>partyDetails}}
</div>
{{/client}}
{{#jobAddress}}
<div class="job-address"><h2>Job address</h2><div class="text">{{.}}</div></div>
{{/jobAddress}}`;

const facts = `
<div class="facts">
  {{#facts}}
  <div class="fact"><div class="label">{{label}}</div><div class="value text">{{value}}</div></div>
  {{/facts}}
</div>`;

const headline = `
{{#headline}}
<div class="headline">
  <div class="label">{{label}}</div>
  <div class="figure">{{amount}}</div>
  {{#caption}}<div class="caption">{{.}}</div>{{/caption}}
</div>
{{/headline}}`;

const lineTable = `
<div class="lines line-table">
  <div class="columns cells label">
    <div class="position">No.</div>
    <div class="description">Description</div>
    <div class="quantity">Qty</div>
    {{#hasUnits}}<div class="unit">Unit</div>{{/hasUnits}}
    <div class="unit-price">Price</div>
    {{#taxColumn}}<div class="tax-rate text">{{.}}</div>{{/taxColumn}}
    <div class="amount">Amount</div>
  </div>
  {{#lines}}
  <div class="line{{#isLong}} breakable{{/isLong}}">
    {{#isLong}}<div class="prose text">{{description}}</div>{{/isLong}}
    <div class="cells">
      <div class="position">{{position}}</div>
      <div class="description text">{{^isLong}}{{description}}{{/isLong}}</div>
      <div class="quantity">{{quantity}}</div>
      {{#hasUnits}}<div class="unit text">{{unit}}</div>{{/hasUnits}}
      <div class="unit-price">{{unitPrice}}</div>
      {{#taxColumn}}<div class="tax-rate">{{taxRate}}</div>{{/taxColumn}}
      <div class="amount">{{amount}}</div>
    </div>
  </div>
  {{/lines}}
</div>`;

const lineList = `
<div class="lines line-list">
  <div class="columns cells label">
    <div class="description">Description</div>
    <div class="amount">Amount</div>
  </div>
  {{#lines}}
  <div class="line{{#isLong}} breakable{{/isLong}}">
    {{#isLong}}
    <div class="prose text">{{description}}</div>
    <div class="cells"><div class="calculation">{{calculation}}</div><div class="amount">{{amount}}</div></div>
    {{/isLong}}
    {{^isLong}}
    <div class="cells"><div class="description text">{{description}}</div><div class="amount">{{amount}}</div></div>
    <div class="calculation">{{calculation}}</div>
    {{/isLong}}
  </div>
  {{/lines}}
</div>`;

const lines = `{{#fitsTable}}{{>lineTable}}{{/fitsTable}}{{^fitsTable}}{{>lineList}}{{/fitsTable}}`;

const totals = `
<div class="totals">
  {{#totalRows}}
  <div class="total-row {{emphasis}}"><div class="name"><bdi>{{label}}</bdi>{{#detail}} {{.}}{{/detail}}</div><div class="figure">{{amount}}</div></div>
  {{/totalRows}}
  <div class="currency-note">{{currencyNote}}</div>
</div>`;

const payment = `
{{#payment}}
<div class="payment">
  {{#qrCode}}
  <svg class="qr-code" viewBox="0 0 {{size}} {{size}}" width="{{width}}" height="{{width}}" preserveAspectRatio="xMinYMin" shape-rendering="crispEdges" role="img" aria-label="{{caption}}"><rect width="{{size}}" height="{{size}}" fill="#fff"/><path d="{{path}}"/></svg>
  {{/qrCode}}
  <div class="payment-details">
    <h2>How to pay</h2>
    {{#instructions}}<div class="text">{{.}}</div>{{/instructions}}
    {{#iban}}<div>IBAN {{.}}</div>{{/iban}}
    {{#link}}<a class="text" {{#href}}href="{{.}}"{{/href}}>{{text}}</a>{{/link}}
    {{#qrCode}}<div class="caption">{{caption}}</div>{{/qrCode}}
  </div>
</div>
{{/payment}}`;

const paymentSection = `
{{#payment}}<div class="section{{^hasLongPayment}} keep{{/hasLongPayment}}">{{>payment}}</div>{{/payment}}`;

const summary = `
<div class="keep summary">
  <div class="summary-row">{{>totals}}{{^hasLongPayment}}{{>payment}}{{/hasLongPayment}}</div>
</div>
{{#hasLongPayment}}{{>paymentSection}}{{/hasLongPayment}}`;

const stackedSummary = `
<div class="keep summary">{{>totals}}</div>
{{>paymentSection}}`;

const closing = `
{{#briefRemarks.length}}
<div class="keep"><div class="remarks">
  {{#briefRemarks}}<div class="section"><h2>{{label}}</h2><div class="text">{{text}}</div></div>{{/briefRemarks}}
</div></div>
{{/briefRemarks.length}}
{{#longRemarks}}
<div class="section"><h2>{{label}}</h2><div class="prose text">{{text}}</div></div>
{{/longRemarks}}
{{#legalNote}}<div class="section legal text">{{.}}</div>{{/legalNote}}
{{#photoUrls.length}}
<div class="section keep">
  <h2>Photos</h2>
  <div class="photos">{{#photoUrls}}<img src="{{.}}" alt="">{{/photoUrls}}</div>
</div>
{{/photoUrls.length}}`;

export const PARTIALS = {
  logo,
  businessName,
  partyDetails,
  businessDetails,
  sender,
  heading,
  client,
  facts,
  headline,
  lineTable,
  lineList,
  lines,
  totals,
  payment,
  paymentSection,
  summary,
  stackedSummary,
  closing,
};
