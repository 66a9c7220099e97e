import type { Page } from '@playwright/test';
import { button, field, tab } from './steps';

export const CASE_TITLE = 'Gulf of Cádiz';

/** A card's name starts with its title, and goes on with its details. */
export const card = (phone: Page, title: string) => button(phone, new RegExp(`^${title}`));

export async function createCase(phone: Page) {
  await tab(phone, 'Research').click();
  await button(phone, 'New case').click();
  await field(phone, 'Title').fill(CASE_TITLE);
  await button(phone, 'Save').click();
  await card(phone, CASE_TITLE).waitFor();
}

export async function openCase(phone: Page, subTab: string) {
  await tab(phone, 'Research').click();
  await card(phone, CASE_TITLE).click();
  await tab(phone, subTab).click();
}

export async function addNote(phone: Page, words: string) {
  await button(phone, 'New note').click();
  await field(phone, 'Note').fill(words);
  await button(phone, 'Save').click();
  await card(phone, words).waitFor();
}
