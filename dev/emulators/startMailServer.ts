import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '@/functions/mail/Mailer';

import type { EmulatorPorts } from './emulatorAddresses';

/**
 * Accepts mail on loopback and delivers none. `GET /?to=<address>` on the inbox port returns that
 * address's mail as JSON, oldest first. Resolves to the function that stops both servers.
 */
export async function startMailServer(
  ports: EmulatorPorts,
  onMail: (mail: Mail) => void,
): Promise<() => void> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, onDone) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: envelope.rcptTo[0].address, subject, text };
        mails.push(mail);
        onMail(mail);
        onDone();
      }, onDone);
    },
  });
  const inboxServer = createServer((request, response) => {
    const to = new URL(request.url ?? '/', 'http://127.0.0.1').searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(mails.filter((mail) => mail.to === to)));
  });
  await once(smtpServer.listen(ports.smtp, '127.0.0.1'), 'listening');
  await once(inboxServer.listen(ports.inbox, '127.0.0.1'), 'listening');
  return () => {
    smtpServer.close();
    inboxServer.close();
  };
}
