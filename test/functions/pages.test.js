import { findUserByEmail } from '../../functions/lib/users.js';
import { createEmailAddress } from '../support/users.js';
import {
  createCallerAddress,
  getOutcome,
  startFunctionsHost,
} from './support/functionsHost.js';
import {
  createOwner,
  readEmailedCode,
  readStoredDocument,
} from './support/owners.js';

let host;

beforeAll(async () => {
  host = await startFunctionsHost();
});

afterAll(() => host.close());

const fetchPage = async (path, options) => {
  const response = await fetch(`${host.origin}/pages/${path}`, {
    headers: { 'X-Forwarded-For': createCallerAddress() },
    ...options,
  });
  return { status: response.status, html: await response.text() };
};

const submitForm = fields =>
  fetchPage('delete-account', {
    method: 'POST',
    body: new URLSearchParams(fields),
  });

test.each([
  ['privacy', ['name', 'email', 'aiProviderName', 'mailProviderName']],
  ['terms', ['name', 'address', 'email']],
  ['delete-account', ['name', 'email']],
])("%s shows the operator's %j", async (path, fields) => {
  const operator = host.services.settings.getOperator();

  const { html } = await fetchPage(path);

  fields.forEach(field => expect(html).toContain(operator[field]));
});

test('an unknown path gives 404', async () => {
  expect(await fetchPage('missing')).toMatchObject({ status: 404 });
});

describe('the deletion form', () => {
  let owner;
  let email;

  beforeEach(async () => {
    owner = await createOwner(host);
    ({ email } = owner);
  });

  test('erases the account after the emailed code', async () => {
    await submitForm({ email });

    const { html } = await submitForm({
      email,
      code: readEmailedCode(host, email),
    });

    expect(html).toContain('Your account is deleted');
    expect(await findUserByEmail(host.services.auth, email)).toBeNull();
    expect(await readStoredDocument(host, owner)).toBeNull();
  });

  test('refuses a sign-in code and keeps the account', async () => {
    await host.callFunction('requestCode', { email });

    const { html } = await submitForm({
      email,
      code: readEmailedCode(host, email),
    });

    expect(html).toContain('That code is wrong or has expired');
    expect(await readStoredDocument(host, owner)).not.toBeNull();
  });

  test('issues a code that cannot sign in', async () => {
    await submitForm({ email });
    const code = readEmailedCode(host, email);

    expect(
      await getOutcome(host.callFunction('verifyCode', { email, code })),
    ).toBe('invalid-code');
  });

  test('does not reveal whether an address has an account', async () => {
    const unknownEmail = createEmailAddress();

    const knownPage = await submitForm({ email });
    const unknownPage = await submitForm({ email: unknownEmail });

    expect(unknownPage.html.replaceAll(unknownEmail, email)).toBe(
      knownPage.html,
    );
  });

  test("shares requestCode's cap for an address", async () => {
    for (let callCount = 0; callCount < 5; callCount += 1) {
      await host.callFunction('requestCode', { email });
    }

    expect(await submitForm({ email })).toMatchObject({ status: 429 });
  });

  test('shows an invalid address again, as text', async () => {
    const { html } = await submitForm({ email: '"><b>' });

    expect(html).toContain('value="&quot;&gt;&lt;b&gt;"');
    expect(html).toContain('Enter an email address');
  });

  test('refuses an oversized body', async () => {
    expect(await submitForm({ email: 'a'.repeat(5000) })).toMatchObject({
      status: 413,
    });
  });
});
