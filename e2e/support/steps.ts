import type { Credentials } from '@lagan/domain/accounts';
import type { Page } from '@playwright/test';

function byRole(role: Parameters<Page['getByRole']>[0]) {
  return (page: Page, name: string | RegExp) => page.getByRole(role, { name, exact: true });
}

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const tab = byRole('tab');

/** Screens that are covered or in another tab stay in the page, so this leaves them out. */
export function text(page: Page, words: string | RegExp) {
  return page.getByText(words).filter({ visible: true });
}

export async function signIn(phone: Page, { email, password }: Credentials) {
  await field(phone, 'Email').fill(email);
  await field(phone, 'Password').fill(password);
  await button(phone, 'Sign in').click();
}

export async function signUp(phone: Page, { email, password }: Credentials) {
  await button(phone, 'Create an account').click();
  await button(phone, 'Sign up').waitFor();
  await field(phone, 'Email').fill(email);
  await field(phone, 'Password').fill(password);
  await button(phone, 'Sign up').click();
}

export async function askForResetLink(phone: Page, email: string) {
  await button(phone, 'Forgot password').click();
  await button(phone, 'Send reset link').waitFor();
  await field(phone, 'Email').fill(email);
  await button(phone, 'Send reset link').click();
}

/** Opens a link beside the app, as a phone's mail app would. */
export async function openLink(phone: Page, link: string): Promise<Page> {
  const webPage = await phone.context().newPage();
  await webPage.goto(link);
  return webPage;
}
