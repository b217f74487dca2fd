import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { HOST } from '../../../dev/addresses.js';

const createSmtpError = (responseCode, message) =>
  Object.assign(new Error(message), { responseCode });

/**
 * An SMTP server with a fault for each recipient: 'refuseRecipient',
 * 'deferRecipient', 'refuseMessage', or 'stall' and 'drop', which both accept
 * the message but never confirm it.
 */
export const startMailServer = async () => {
  const faultsByAddress = new Map();
  const socketsByPort = new Map();
  const emails = [];

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, session, callback) {
      const errorsByFault = {
        refuseRecipient: createSmtpError(550, `No mailbox ${address}`),
        deferRecipient: createSmtpError(451, `Try ${address} later`),
      };
      callback(errorsByFault[faultsByAddress.get(address)]);
    },
    async onData(stream, session, callback) {
      const email = await simpleParser(stream);
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      const fault = faultsByAddress.get(recipients[0]);
      if (fault === 'refuseMessage') {
        callback(createSmtpError(554, `Refused for ${recipients[0]}`));
        return;
      }
      emails.push({ ...email, recipients });
      if (fault === 'drop') {
        socketsByPort.get(session.remotePort).destroy();
      } else if (fault !== 'stall') {
        callback();
      }
    },
  });
  // Clients that time out reset their connections.
  server.on('error', () => {});

  const listener = server.listen(0, HOST);
  listener.on('connection', socket =>
    socketsByPort.set(socket.remotePort, socket),
  );
  await once(listener, 'listening');

  return {
    port: listener.address().port,
    setFault: (address, fault) => faultsByAddress.set(address, fault),
    clearFault: address => faultsByAddress.delete(address),
    listEmails: address =>
      emails.filter(({ recipients }) => recipients.includes(address)),
    close: () => {
      socketsByPort.forEach(socket => socket.destroy());
      return new Promise(resolve => server.close(resolve));
    },
  };
};
