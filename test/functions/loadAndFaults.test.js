import { createClient, FREE_LIMITS } from '@chalkbill/core';

import { model } from '../support/stack.js';
import { createEmailAddress } from '../support/users.js';
import { getOutcome, startFunctionsHost } from './support/functionsHost.js';
import { callSync, createOwner, createSendRequest } from './support/owners.js';

const ACCOUNT_COUNT = 50;
const RUN_TIMEOUT_MS = 300000;

// The lengths are coprime, so the accounts cover every pair of faults.
const MODEL_FAULTS = [
  null,
  { fault: 'hang' },
  { fault: 'disconnect', times: 2 },
  { status: 503, times: 2 },
  { refusal: 'I cannot help with that.' },
];
const MAIL_FAULTS = [
  null,
  'stall',
  'drop',
  'refuseRecipient',
  'deferRecipient',
  'refuseMessage',
];

// The first request meets the fault and is retried twice. The rest overrun the free tier.
const REQUEST_IDS = ['first', 'first', 'first', 'b', 'c', 'd', 'e'];

let host;
let accounts;

// Every account uses the same request ids, so a distinct price identifies its drafts.
const getDollarPrice = accountIndex => 100 + accountIndex;

const runGenerations = async (owner, fault, dollarPrice) => {
  const text = `Private job ${owner.uid}\n3 taps $${dollarPrice} each`;
  if (fault) {
    await model.scriptReply({ match: owner.uid, ...fault });
  }
  const calls = [];
  for (const requestId of REQUEST_IDS) {
    const request = {
      requestId,
      text,
      trade: 'plumbing',
      currency: 'USD',
      taxRatePct: 0,
    };
    const call = host.callFunction('generateDocument', request, owner);
    const outcome = await getOutcome(call);
    const draft = outcome === 'ok' ? await call : null;
    calls.push({ requestId, outcome, draft });
  }
  return calls;
};

const runSends = async (owner, fault) => {
  const recipients = Object.fromEntries(
    REQUEST_IDS.map(requestId => [requestId, createEmailAddress()]),
  );
  host.mail.setFault(recipients.first, fault);
  const calls = [];
  for (const requestId of REQUEST_IDS) {
    const to = recipients[requestId];
    const request = createSendRequest(owner, {
      requestId,
      to,
      body: owner.uid,
    });
    const outcome = await getOutcome(
      host.callFunction('sendDocument', request, owner),
    );
    host.mail.clearFault(to);
    calls.push({ requestId, outcome, to });
  }
  return calls;
};

const runSyncs = async owner => {
  const stamp = { userId: owner.uid, now: Date.now(), deviceId: 'tablet' };
  const clients = ['Ana', 'Ben'].map(name => createClient({ name }, stamp));
  for (const record of clients) {
    await callSync(host, owner, {
      changes: [{ collection: 'clients', record }],
    });
  }
  return clients;
};

const runAccount = async index => {
  const owner = await createOwner(host);
  const [generations, sends, clients] = await Promise.all([
    runGenerations(
      owner,
      MODEL_FAULTS[index % MODEL_FAULTS.length],
      getDollarPrice(index),
    ),
    runSends(owner, MAIL_FAULTS[index % MAIL_FAULTS.length]),
    runSyncs(owner),
  ]);
  const { changes, account } = await callSync(host, owner);
  const records = changes.map(({ record }) => record);
  return { owner, generations, sends, clients, records, usage: account.usage };
};

const countSuccessfulRequests = calls =>
  new Set(
    calls.filter(call => call.outcome === 'ok').map(call => call.requestId),
  ).size;

const listIds = records => records.map(({ id }) => id).sort();

beforeAll(async () => {
  host = await startFunctionsHost();
  accounts = await Promise.all(
    Array.from({ length: ACCOUNT_COUNT }, (_, index) => runAccount(index)),
  );
}, RUN_TIMEOUT_MS);

afterAll(() => host.close());

describe(`${ACCOUNT_COUNT} accounts at once, with model and mail faults`, () => {
  test('every fault occurs, and each gives its own error', () => {
    const outcomes = accounts
      .flatMap(({ generations, sends }) => [...generations, ...sends])
      .map(({ outcome }) => outcome);

    expect([...new Set(outcomes)].sort()).toEqual([
      'free-limit',
      'model-refused',
      'model-unavailable',
      'ok',
      'recipient-refused',
      'send-failed',
      'send-unknown',
      'timeout',
    ]);
  });

  test('each account holds all of its records and no others', () => {
    for (const { owner, clients, records } of accounts) {
      expect(listIds(records)).toEqual(
        listIds([{ id: 'profile' }, owner.client, owner.document, ...clients]),
      );
    }
  });

  test('each account receives only drafts of its own job', () => {
    accounts.forEach(({ generations }, index) => {
      const unitPrices = generations
        .filter(({ draft }) => draft !== null)
        .map(({ draft }) => draft.lines.at(-1).unitPrice);

      expect([...new Set(unitPrices)]).toEqual([getDollarPrice(index) * 100]);
    });
  });

  test('an email arrives once if confirmed, at most once if unknown, and otherwise never', () => {
    for (const { owner, sends } of accounts) {
      const allowedBodies = {
        ok: [[owner.uid]],
        'send-unknown': [[owner.uid], []],
      };
      const finalOutcomes = new Map(sends.map(call => [call.to, call.outcome]));
      for (const [to, outcome] of finalOutcomes) {
        const bodies = host.mail.listEmails(to).map(({ text }) => text);

        expect(allowedBodies[outcome] ?? [[]]).toContainEqual(bodies);
      }
    }
  });

  test('each confirmed send has one sent entry', () => {
    for (const { owner, sends, records } of accounts) {
      const { activity } = records.find(({ id }) => id === owner.document.id);

      expect(activity).toHaveLength(countSuccessfulRequests(sends));
    }
  });

  test('each account is charged once for each successful request', () => {
    for (const { generations, sends, usage } of accounts) {
      expect(usage).toEqual({
        aiGenerations: countSuccessfulRequests(generations),
        exports: countSuccessfulRequests(sends),
      });
    }
  });

  test.each([
    ['generations', FREE_LIMITS.aiGenerations],
    ['sends', FREE_LIMITS.exports],
  ])('%s are refused exactly when %d have succeeded', (kind, limit) => {
    for (const calls of accounts.map(account => account[kind])) {
      const expectedRefusals = calls.map(
        (_, index) => countSuccessfulRequests(calls.slice(0, index)) >= limit,
      );

      expect(calls.map(({ outcome }) => outcome === 'free-limit')).toEqual(
        expectedRefusals,
      );
    }
  });

  test('the logs hold the failures, but no job text, address or token', () => {
    expect(host.getLogText()).toMatch(/generateDocument failed/);
    expect(host.getLogText()).not.toMatch(/Private job|@example\.com|eyJ/);
  });
});
