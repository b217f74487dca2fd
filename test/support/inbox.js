import { urls } from './stack.js';
import { waitUntil } from './waitUntil.js';

const fetchFromInbox = async path => {
  const response = await fetch(`${urls.inbox}/api${path}`);
  if (!response.ok) {
    throw new Error(`GET ${response.url} returned ${response.status}`);
  }
  return response;
};

/** Every email delivered to `address` (as To, Cc or Bcc), oldest first. */
export const listEmails = async address => {
  const response = await fetchFromInbox('/email');
  return JSON.parse(await response.text())
    .filter(email =>
      email.envelope.to.some(recipient => recipient.address === address),
    )
    .sort((left, right) => Date.parse(left.time) - Date.parse(right.time));
};

/** Waits for `count` emails to `address` that match `subject`; returns the newest. */
export const waitForEmail = (address, { subject = /(?:)/, count = 1 } = {}) =>
  waitUntil(
    async () => {
      const emails = await listEmails(address);
      const matches = emails.filter(email => subject.test(email.subject));
      return matches.length >= count && matches.at(-1);
    },
    { description: `${count} email(s) to ${address} matching ${subject}` },
  );

/** Waits for `count` emails to `address`; returns the newest one's sign-in code. */
export const readCode = async (address, { count = 1 } = {}) => {
  const { subject } = await waitForEmail(address, { count });
  return subject.match(/\d{6}/)[0];
};

export const readAttachment = async (email, index = 0) => {
  const { filename, generatedFileName } = email.attachments[index];
  const response = await fetchFromInbox(
    `/email/${email.id}/attachment/${encodeURIComponent(generatedFileName)}`,
  );
  return {
    fileName: filename,
    content: Buffer.from(await response.arrayBuffer()),
  };
};
