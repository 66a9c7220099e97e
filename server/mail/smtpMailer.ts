import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer';

// Nodemailer would wait for minutes, and someone who asked for a resend is watching a spinner.
const patienceMs = 8_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: patienceMs,
    connectionTimeout: patienceMs,
    greetingTimeout: patienceMs,
    socketTimeout: patienceMs,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
