import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mailer {
  send: (mail: { to: string; subject: string; text: string }) => Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 15_000,
  });
  return { send: async (mail) => void (await transport.sendMail({ from: MAIL_FROM, ...mail })) };
}
