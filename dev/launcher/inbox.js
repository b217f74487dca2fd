import fs from 'node:fs';
import path from 'node:path';
import { MailDev } from 'maildev';
import { getPorts, HOST } from '../addresses.js';
import { getRuntimeDirectory } from './paths.js';

/** @param dataDirectory keeps mail across restarts; null starts an empty inbox */
export const startInbox = async ({ portOffset, dataDirectory }) => {
  const ports = getPorts(portOffset);
  const temporaryDirectory = path.join(getRuntimeDirectory(portOffset), 'mail');
  fs.rmSync(temporaryDirectory, { recursive: true, force: true });

  const mailDev = new MailDev({
    ip: HOST,
    smtp: ports.smtp,
    webIp: HOST,
    web: ports.inbox,
    mailDirectory: dataDirectory ?? temporaryDirectory,
    silent: true,
  });
  await mailDev.start();
  return { close: () => mailDev.stop() };
};
