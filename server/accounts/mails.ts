import type { Mail } from '../mail/Mailer';

export function verificationMail(to: string, link: string): Mail {
  const paragraphs = [
    'Welcome to Lagan. Open this link to verify your email address:',
    link,
    'The link works once, for 24 hours. If you did not sign up, ignore this email.',
  ];
  return { to, subject: 'Verify your email for Lagan', text: paragraphs.join('\n\n') };
}

export function resetMail(to: string, link: string): Mail {
  const paragraphs = [
    'Open this link to set a new password for Lagan:',
    link,
    'The link works once, for one hour. If you did not ask for it, ignore this email.',
  ];
  return { to, subject: 'Reset your Lagan password', text: paragraphs.join('\n\n') };
}
