import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import {
  askForResetLink,
  button,
  field,
  heading,
  openLink,
  signIn,
  signUp,
  tab,
  text,
} from './support/steps';

const newcomer = { email: 'newcomer@lagan.test', password: 'galleon1622' };
const neutralConfirmation = 'If an account uses that address, a reset link is on its way.';

test('Acceptance check 1: verification gate', async ({ openPhone }) => {
  const phone = await openPhone();
  await signUp(phone, newcomer);
  await expect(heading(phone, 'Verify email')).toBeVisible();

  await button(phone, "I've verified").click();

  await expect(text(phone, 'This address is not verified yet.')).toBeVisible();
  await expect(heading(phone, 'Verify email')).toBeVisible();
});

test('Acceptance check 11: password reset', async ({ openPhone, accounts }) => {
  const member = await openPhone();
  const stranger = await openPhone();

  await askForResetLink(member, accounts.researcher.email);
  await askForResetLink(stranger, 'nobody@lagan.test');

  await expect(text(member, neutralConfirmation)).toBeVisible();
  await expect(text(stranger, neutralConfirmation)).toBeVisible();
});

test('verifying by the mailed link opens the tabs', async ({ openPhone, mailbox }) => {
  const phone = await openPhone();
  await signUp(phone, newcomer);

  const webPage = await openLink(phone, await mailbox.linkSentTo(newcomer.email, /Verify/));
  await button(webPage, 'Verify my email').click();
  await expect(heading(webPage, 'Email verified')).toBeVisible();
  await button(phone, "I've verified").click();

  await expect(tab(phone, 'Explore')).toBeVisible();
});

test('a password set by the mailed link signs in', async ({ openPhone, accounts, mailbox }) => {
  const { email } = accounts.researcher;
  const phone = await openPhone();
  await askForResetLink(phone, email);

  const webPage = await openLink(phone, await mailbox.linkSentTo(email, /Reset/));
  await field(webPage, 'New password').fill('astrolabe1606');
  await button(webPage, 'Set new password').click();
  await expect(heading(webPage, 'Password changed')).toBeVisible();
  await button(phone, 'Back to sign in').click();
  await signIn(phone, { email, password: 'astrolabe1606' });

  await expect(tab(phone, 'Explore')).toBeVisible();
});

test('a session outlasts a restart of the app', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');

  await phone.reload();

  await expect(tab(phone, 'Explore')).toBeVisible();
});
