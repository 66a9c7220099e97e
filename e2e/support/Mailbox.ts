import { expect } from '@playwright/test';
import { z } from 'zod';

const mailsSchema = z.array(z.object({ subject: z.string(), text: z.string() }));

/** Reads the mail that the server has sent to maildev. */
export class Mailbox {
  constructor(private readonly url: string) {}

  async mailsTo(address: string) {
    const query = new URLSearchParams({ 'headers.to': address });
    const response = await fetch(`${this.url}/email?${query}`);
    return mailsSchema.parse(await response.json());
  }

  /** Waits for such a mail, and returns the link in the newest one. */
  async linkSentTo(address: string, subject: RegExp): Promise<string> {
    const newestLink = async () => {
      const mails = await this.mailsTo(address);
      const newest = mails.findLast(mail => subject.test(mail.subject));
      return newest?.text.match(/https?:\/\/\S+/)?.[0] ?? '';
    };
    await expect.poll(newestLink, `a link mailed to ${address} about ${subject}`).not.toBe('');
    return newestLink();
  }
}
