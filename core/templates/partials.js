// Every design is assembled from these, so a new field is added once.
// `.text` marks user input: it keeps line breaks and its own direction.
// iOS honors `page-break-inside` only on plain blocks, so each unbreakable
// block (`.line`, `.keep`) wraps its flex row instead of being one.
import { LINE_PARTIALS } from './linePartials.js';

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
  ...LINE_PARTIALS,
  totals,
  payment,
  paymentSection,
  closing,
};
