import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@airfield/server/features/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  smtpUrl: string;
  events: EventEmitter<{ mail: [Mail] }>;
  /** Returns what `address` has received, oldest first. */
  listMail: (address: string) => Mail[];
  /** While unavailable, the listener refuses connections. */
  setAvailable: (isAvailable: boolean) => void;
  stop: () => Promise<void>;
}

/** Starts a real SMTP listener on a free loopback port. */
export async function startMailbox(): Promise<Mailbox> {
  const events: Mailbox['events'] = new EventEmitter();
  const receivedMail: Mail[] = [];
  let isAccepting = true;

  async function storeMail(message: Buffer): Promise<void> {
    const { to, subject = '', text = '' } = await PostalMime.parse(message);
    const mail = { to: to?.[0]?.address ?? '', subject, text };
    receivedMail.push(mail);
    events.emit('mail', mail);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(isAccepting ? null : new Error('the mailbox is unavailable')),
    onData: (stream, _session, callback) =>
      void buffer(stream)
        .then(storeMail)
        .then(() => callback(), callback),
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    events,
    listMail: (address) => receivedMail.filter((mail) => mail.to === address),
    setAvailable: (isAvailable) => (isAccepting = isAvailable),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
