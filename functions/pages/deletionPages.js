import { CODE_LENGTH } from '@chalkbill/core';

import { CODE_LIFETIME_MINUTES } from '../lib/codes.js';

const PATH = 'delete-account';

const ERROR_ATTRIBUTES =
  '{{#error}} aria-invalid="true" aria-describedby="error"{{/error}}';

const ERROR_MESSAGE =
  '{{#error}}<p class="error" id="error" role="alert">{{error}}</p>{{/error}}';

const SUBSCRIPTION_NOTICE = `<strong>Deleting doesn't cancel Pro.</strong> Cancel it in
  <a href="https://apps.apple.com/account/subscriptions">the App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.`;

export const deletionEmailPage = {
  path: PATH,
  title: 'Delete your account',
  content: `
<p>This permanently erases your Chalkbill sign-in, business details, clients, prices, estimates, invoices and payments from our servers.</p>
<form class="card" method="post" action="${PATH}">
  <label for="email">Your account's email address</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{email}}" required${ERROR_ATTRIBUTES}>
  ${ERROR_MESSAGE}
  <button>Email me a code</button>
</form>
<h2>Before you go</h2>
<ul>
  <li><strong>Keep a copy.</strong> You may need your invoices for tax. Export them for free in the app's Settings.</li>
  <li>${SUBSCRIPTION_NOTICE}</li>
</ul>`,
};

export const deletionCodePage = {
  path: PATH,
  title: 'Check your email',
  content: `
<p>We sent a code to <strong>{{email}}</strong>. It works for ${CODE_LIFETIME_MINUTES} minutes. Entering it deletes your account, and that can't be undone.</p>
<form class="card" method="post" action="${PATH}">
  <input name="email" type="hidden" value="{{email}}">
  <label for="code">${CODE_LENGTH}-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required${ERROR_ATTRIBUTES}>
  ${ERROR_MESSAGE}
  <button class="destructive">Delete my account</button>
</form>
<p><a href="${PATH}">Ask for a new code</a></p>`,
};

export const deletionDonePage = {
  path: PATH,
  title: 'Your account is deleted',
  content: `
<p>We erased the account for <strong>{{email}}</strong> and everything in it. To remove the copy on your phone, open the app while online, or uninstall it.</p>
<div class="card"><p>${SUBSCRIPTION_NOTICE}</p></div>`,
};

export const deletionNoAccountPage = {
  path: PATH,
  title: 'No account to delete',
  content: `
<p>There is no Chalkbill account for <strong>{{email}}</strong>. If you signed up with another address, <a href="${PATH}">try that one</a>.</p>`,
};
