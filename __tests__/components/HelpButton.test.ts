import { screen } from '@testing-library/react-native';
import { openTab, tap } from '../support/actions';
import { openAs } from '../support/app';
import { openCaseAt } from '../support/cases';

test.each([
  ['Explore', 'Pins and numbers'],
  ['Archive', 'Three sections'],
  ['Research', 'One case for each question'],
  ['Profile', 'Signing out'],
])('%s has its own help', async (tab, tip) => {
  await openAs('researcher');
  await openTab(tab);

  await tap('Help');

  expect(await screen.findByText(tip)).toBeOnTheScreen();
});

test.each([
  ['Dossier', 'Withdrawn records'],
  ['Notes', 'Two devices'],
  ['Zones', 'Wrecks inside'],
  ['Evidence', 'What you can add'],
  ['Board', 'Sending cards'],
])("a case's %s tab has its own help", async (subTab, tip) => {
  await openCaseAt(subTab);

  await tap('Help');

  expect(await screen.findByText(tip)).toBeOnTheScreen();
});
