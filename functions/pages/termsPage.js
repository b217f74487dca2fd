import { FREE_LIMITS } from '@chalkbill/core';

export const termsPage = {
  path: 'terms',
  title: 'Terms of use',
  content: `
<p>These terms are between you and {{operator.name}}. By using Chalkbill you agree to them.</p>
<div class="card">
  <ul>
    <li><strong>Check before you send.</strong> AI drafts and suggested prices can be wrong.</li>
    <li><strong>Pro renews until you cancel it</strong> in the App Store or Google Play.</li>
    <li><strong>Your documents stay yours</strong>, with or without Pro.</li>
  </ul>
</div>

<h2>The service</h2>
<p>Chalkbill helps you write estimates and invoices, send them, and record what you are paid. It doesn't collect payments from your clients, and we are not a party to your agreements with them.</p>

<h2>Your account and your content</h2>
<p>You must be old enough to enter a contract, use an email address of your own, and keep your password and codes to yourself. You own what you put into Chalkbill, and you let us store and process it only to run the service, as the <a href="privacy">privacy policy</a> describes. You are responsible for having the right to keep your clients' details.</p>

<h2>AI drafts, prices and tax</h2>
<p>Drafts, transcripts, preset prices and suggested tax labels are starting points, not legal, tax or pricing advice. You are responsible for the items, prices, tax and wording of every document you send, and for keeping the records that the law requires of you.</p>

<h2>Free use and Pro</h2>
<ul>
  <li>A free account includes ${FREE_LIMITS.aiGenerations} AI drafts, ${FREE_LIMITS.exports} sends or exports in total, and the basic templates. Viewing your documents and exporting your data are always free.</li>
  <li>Pro removes those limits and adds the premium templates. Hourly and daily caps, set far above normal use, apply to everyone to prevent abuse.</li>
  <li>Pro is a weekly or yearly subscription, charged to your App Store or Google Play account at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the period ends.</li>
  <li>A free trial, where the store offers you one, becomes a paid subscription unless you cancel at least 24 hours before it ends.</li>
  <li>Cancel, or ask for a refund, through the store. Deleting the app or your account does not cancel a subscription.</li>
</ul>

<h2>Fair use</h2>
<p>Send documents only to people you do business with. Don't use Chalkbill for spam, fraud, impersonation or anything unlawful, or try to get around its limits or into other accounts. We may suspend an account that does.</p>

<h2>Our responsibility</h2>
<p>We work to keep Chalkbill available and accurate, but we provide it as it is, and can't promise that it will never be interrupted or that every email will arrive. As far as the law allows, we are not liable for lost profits or indirect losses, and our total liability is limited to what you paid for Chalkbill in the previous twelve months. Nothing here takes away rights that the law gives you.</p>

<h2>Ending and changes</h2>
<p>You can stop at any time by <a href="delete-account">deleting your account</a>. When these terms change, the new version appears on this page and applies from then on.</p>`,
};
