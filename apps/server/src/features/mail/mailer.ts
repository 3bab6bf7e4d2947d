import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (mail: Mail) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // The defaults of several minutes would hold a job worker for as long.
  for (const name of ['connectionTimeout', 'socketTimeout'])
    url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  const transport = createTransport(url.href);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
