import { JOB_FILE_RETENTION_DAYS } from '@chalkbill/core';

import { RECEIPT_RETENTION_DAYS } from '../lib/allowance.js';
import { CODE_LIFETIME_MINUTES } from '../lib/codes.js';
import { MARKER_RETENTION_DAYS } from '../lib/eraseAccount.js';

export const privacyPage = {
  path: 'privacy',
  title: 'Privacy policy',
  content: `
<p>What Chalkbill keeps, who else sees it, and how to take it back. {{operator.name}} is responsible for this data.</p>
<div class="card">
  <ul>
    <li><strong>No ads, no tracking, no analytics.</strong> We don't sell your data.</li>
    <li><strong>Nothing goes to the AI until you agree</strong>, and you can change your mind in Settings.</li>
    <li><strong>Your books are yours.</strong> Export them or delete them at any time, for free.</li>
  </ul>
</div>

<h2>What we keep, and why</h2>
<dl>
  <dt>Your sign-in</dt>
  <dd>Your email address and, if you set one, a scrambled form of your password, so that you can sign in.</dd>
  <dt>Your books</dt>
  <dd>Your business details and logo, clients, prices, estimates, invoices and payments, the job descriptions and transcripts behind them, and photos that you choose to print. They are stored on your phone and in your account, so that they sync and survive a lost phone. Each change carries a random ID that the app makes when you install it, so that edits from two phones can be merged.</dd>
  <dt>Your plan</dt>
  <dd>Your subscription's plan, dates and store reference, and how many free drafts, sends and exports you have used. We never see your card.</dd>
  <dt>Records that keep the service safe</dt>
  <dd>Request counts by account, email address and network address, and technical logs of the time, network address and outcome of requests. Logs hold no job descriptions, client details or codes.</dd>
</dl>
<p>We use the first three to give you the service you asked for, and the last for our legitimate interest in preventing abuse.</p>

<h2>What stays on your phone</h2>
<p>Voice recordings and job photos that you don't print are stored only on your phone. When you use them for a draft, they pass through our server to the AI provider, and we keep no copy. Location data is removed from photos. The microphone and camera are used only when you tap to record or take a photo.</p>

<h2>Who else handles it</h2>
<dl>
  <dt>Google Firebase</dt>
  <dd>Runs our sign-in, server and database. Our server is in the United States.</dd>
  <dt>{{operator.aiProviderName}}, our AI provider</dt>
  <dd>With your consent, receives the job's description, recording, transcript and photos, your trade, language, region, currency and tax rate, saved prices that bear on the job, and the items that you ask it to change. Your client list is never sent, though anything you say or show in a job is. The provider's own terms govern how long it keeps them.</dd>
  <dt>{{operator.mailProviderName}}, our email provider</dt>
  <dd>Delivers your one-time codes and the emails that you send, with their PDFs. Your client sees your business name and reply address.</dd>
  <dt>Apple and Google</dt>
  <dd>Take subscription payments and tell us whether yours is active. They get a reference to your account, without your books.</dd>
</dl>

<h2>How long we keep it</h2>
<ul>
  <li>Your books stay until you delete them. Deleting a document erases its client, items and notes. Its number and its history of sends and payments stay until you delete your account, so that your phones agree. Its voice note and job photos stay on the phone that took them for ${JOB_FILE_RETENTION_DAYS} more days, in case another of your phones has sent it or taken a payment for it.</li>
  <li>Deleting a client leaves their details on the documents made out to them. Delete those too to remove them.</li>
  <li>The result of an AI draft or a send expires after ${RECEIPT_RETENTION_DAYS} days. We keep it so that a retry costs you nothing.</li>
  <li>Codes expire after ${CODE_LIFETIME_MINUTES} minutes and request counts after a day. Expired records are usually erased within another day.</li>
  <li>Deleting your account erases your books and your sign-in straight away. A note that the account was deleted, with no personal details, stays for ${MARKER_RETENTION_DAYS} days, so that your other phones erase their copies when you next open the app online. A subscription's plan, dates and store reference stay, no longer linked to you, for 400 days after the store last reports on it, so that a refunded purchase can't be used again.</li>
</ul>

<h2>Your choices</h2>
<p>In Settings you can correct your details, export everything, withdraw your consent to AI, and delete your account. You can also <a href="delete-account">delete your account here</a>. For any other request about your data, write to {{> contactLink}}. You can also complain to your local data protection authority.</p>

<h2>If you received an estimate or invoice</h2>
<p>The business that sent it decides what it keeps about you, and we store that on its behalf. Reply to its email to see, correct or remove your details.</p>

<h2>Children</h2>
<p>Chalkbill is a tool for businesses and is not meant for children.</p>`,
};
