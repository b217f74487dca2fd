import { SettingError } from '../lib/settings.js';

const DEFAULT_TIMEOUT_MS = 30000;

const TLS_OPTIONS_BY_SECURITY = {
  tls: { secure: true },
  starttls: { secure: false, requireTLS: true },
  none: { secure: false, ignoreTLS: true },
};

/**
 * `outcome` is 'recipientRefused' or 'notSent' when nothing was delivered, and
 * 'unknown' when the server may have accepted the message.
 */
export class MailError extends Error {
  name = 'MailError';

  constructor(outcome, options) {
    super(`SMTP delivery failed with outcome ${outcome}.`, options);
    this.outcome = outcome;
  }
}

const classifyFailure = (error, hasTransferStarted) => {
  if (error.command === 'RCPT TO' && error.responseCode >= 500) {
    return 'recipientRefused';
  }
  const isRefusal = error.responseCode >= 400;
  return hasTransferStarted && !isRefusal ? 'unknown' : 'notSent';
};

const buildTransportOptions = ({ host, port, security, user, password }) => {
  if (!Object.hasOwn(TLS_OPTIONS_BY_SECURITY, security)) {
    throw new SettingError(
      `SMTP_SECURITY must be tls, starttls or none; received ${security}.`,
    );
  }
  return {
    host,
    port,
    ...TLS_OPTIONS_BY_SECURITY[security],
    auth: user ? { user, pass: password } : undefined,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
};

/**
 * An SMTP client that never retries. `getConfig` returns
 * `{host, port, security, user?, password?, fromAddress}` and is called on use,
 * because params cannot be read while the functions are being deployed.
 */
export const createMailer = (
  getConfig,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) => ({
  async sendMail({ fromName, to, replyTo, subject, text, attachments }) {
    const config = getConfig();
    const { createTransport } = await import('nodemailer');
    const transport = createTransport(buildTransportOptions(config));

    // A dropped connection gives the same error before and after the message
    // has left. nodemailer opens the message stream only once it has signed in.
    let hasTransferStarted = false;
    transport.use('stream', (mail, next) => {
      mail.message.processFunc(stream => {
        hasTransferStarted = true;
        return stream;
      });
      next();
    });

    try {
      // Addresses are objects, since nodemailer parses a string as a list.
      await transport.sendMail({
        from: { name: fromName, address: config.fromAddress },
        to: { address: to },
        replyTo: replyTo && { name: fromName, address: replyTo },
        subject,
        text,
        attachments,
        signal: AbortSignal.timeout(timeoutMs),
      });
    } catch (error) {
      throw new MailError(classifyFailure(error, hasTransferStarted), {
        cause: error,
      });
    }
  },
});
