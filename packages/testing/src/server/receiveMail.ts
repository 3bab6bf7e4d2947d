import type { Mail } from '@airfield/server/features/mail/mailer';
import { sendPendingMail } from '@airfield/server/features/mail/sendPendingMail';
import type { LocalServer } from './startLocalServer.ts';

/** Runs the mail job, and returns everything that `address` has received. */
export async function receiveMail(server: LocalServer, address: string): Promise<Mail[]> {
  await sendPendingMail(server.services, server.fastify.log);
  return server.mailbox.listMail(address);
}

/** Returns the invitation or reset code in the newest mail to `address`. */
export async function receiveCode(server: LocalServer, address: string): Promise<string | undefined> {
  const mail = await receiveMail(server, address);
  return /^\w{4}-\w{4}$/m.exec(mail.at(-1)?.text ?? '')?.[0];
}
