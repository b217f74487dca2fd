import { LIMITS } from '../schemas/index.js';
import {
  emailMessageSchema,
  getBase64Length,
  transcribeRequestSchema,
} from './index.js';

const getFirstMessage = (schema, value) =>
  schema.safeParse(value).error?.issues[0].message;

test.each([
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('the recipient %j is refused', to => {
  const message = { to, subject: 'Invoice', body: '' };

  expect(getFirstMessage(emailMessageSchema, message)).toMatch(/email address/);
});

describe('transcribeRequestSchema', () => {
  const maxLength = getBase64Length(LIMITS.audioBytes);
  const createRequest = fields => ({
    audio: { mimeType: 'audio/mp4', base64: 'AAAA', ...fields },
  });

  test('drops the parameters of a MIME type', () => {
    const request = createRequest({ mimeType: 'audio/webm;codecs=opus' });

    expect(transcribeRequestSchema.parse(request).audio.mimeType).toBe(
      'audio/webm',
    );
  });

  test('accepts audio at the size limit', () => {
    const request = createRequest({ base64: 'A'.repeat(maxLength) });

    expect(transcribeRequestSchema.safeParse(request).success).toBe(true);
  });

  test('refuses audio past the size limit', () => {
    const request = createRequest({ base64: 'A'.repeat(maxLength + 4) });

    expect(getFirstMessage(transcribeRequestSchema, request)).toMatch(
      /too large/,
    );
  });

  test.each([{ mimeType: 'image/png' }, { base64: '' }, { base64: 'a b' }])(
    'refuses audio with %j',
    fields => {
      expect(
        getFirstMessage(transcribeRequestSchema, createRequest(fields)),
      ).toMatch(/can't be read/);
    },
  );
});
