import { limits } from '@lagan/domain/limits';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillIn, tap } from '../../support/actions';
import { FIRST_ID, openEditor, publish, startRecord } from './editor';

const expedition = {
  type: 'expedition',
  title: 'Weddell Sea search',
  team: [{ name: 'Ana Ruiz', role: 'Pilot' }],
  objectives: ['Find her', 'Film her'],
  technology: ['Sonar'],
  chronology: [{ date: '2022-03-05', event: 'Found' }],
  sources: [{ label: 'Cruise report', url: null }],
};
const trade = {
  type: 'trade',
  title: 'Silver for silk',
  narrative: 'Once a year.',
  cargoes: ['Porcelain'],
  ports: [{ name: 'Manila', lat: 14.58, lon: 120.97 }],
  context: 'China wanted silver.',
  curiosities: ['Cats sailed too'],
};
const points = [
  { lat: 14.58, lon: 120.97 },
  { lat: 16.85, lon: -99.9 },
];
const route = { type: 'route', title: 'Manila to Acapulco', period: 'Until 1815', points };

afterEach(() => jest.restoreAllMocks());

test.each([expedition, trade, route])(
  'saving an untouched $type changes nothing',
  async content => {
    const { read } = await openEditor(content);
    await tap(content.title);

    await publish('Save');

    expect(await read(FIRST_ID)).toMatchObject(content);
  },
);

test('a row can be added', async () => {
  const { read } = await openEditor();
  await startRecord('expedition');

  await tap('Add team member');
  await fillIn({ Name: 'Ana Ruiz', Role: 'Pilot' });
  await publish();

  expect(await read(FIRST_ID)).toMatchObject({ team: expedition.team });
});

test.each([
  ['Move Objective 2 up', ['Film her', 'Find her']],
  ['Move Objective 1 down', ['Film her', 'Find her']],
  ['Remove Objective 1', ['Film her']],
])('"%s" leaves %j', async (button, objectives) => {
  const { read } = await openEditor(expedition);
  await tap(expedition.title);

  await tap(button);
  await publish('Save');

  expect(await read(FIRST_ID)).toMatchObject({ objectives });
});

test('rows with the same fields are told apart by name', async () => {
  await openEditor(expedition);

  await tap(expedition.title);

  expect(await screen.findByLabelText('Description, Objective 2')).toHaveDisplayValue('Film her');
});

test('an empty row is pointed out', async () => {
  await openEditor();
  await startRecord('trade story');
  await tap('Add cargo');

  await tap('Publish');

  expect(await screen.findByText('Fill in or remove this row.')).toBeOnTheScreen();
});

test('a source link that is not a web address is refused', async () => {
  await openEditor(expedition);
  await tap(expedition.title);
  await fillIn({ 'Link (optional)': 'tel:112' });

  await tap('Save');

  expect(await screen.findByText(/starts with https:/)).toBeOnTheScreen();
});

test('an expedition can name a wreck that it studied', async () => {
  const { record: wreck, read } = await openEditor({ title: 'Endurance' });
  await startRecord('expedition', { Title: 'Endurance22' });

  await tap('Link a wreck');
  await tap('Endurance');
  await publish();

  expect((await read(wreck.id)).linked).toMatchObject([{ title: 'Endurance22' }]);
});

test('a full list of links takes no more', async () => {
  await openEditor({ title: 'Endurance' });
  jest.replaceProperty(limits as { rowsInList: number }, 'rowsInList', 1);
  await startRecord('expedition');

  await tap('Link a wreck');
  await tap('Endurance');

  expect(await screen.findByRole('button', { name: 'Link a wreck' })).toBeDisabled();
});

test('route points can be typed', async () => {
  const { read } = await openEditor();
  await startRecord('route', { Points: '14.58, 120.97\n\n16,85 N 99,9 W' });

  await publish();

  expect(await read(FIRST_ID)).toMatchObject({ points });
});

test('route points can be picked on the map', async () => {
  const { read } = await openEditor();
  await startRecord('route', { Points: '14.58, 120.97' });
  await tap('Pick on the map');

  fireEvent.press(await screen.findByLabelText('Map to pick a position on'), points[1]);
  await tap('Use these points');
  await publish();

  expect(await read(FIRST_ID)).toMatchObject({ points });
});

test('a route point that cannot be read is named by its line', async () => {
  await openEditor();
  await startRecord('route', { Points: '14.58, 120.97\nAcapulco' });

  await tap('Publish');

  expect(await screen.findByText(/^Line 2:/)).toBeOnTheScreen();
});

test.each([trade, route])(
  'the positions in a $type form are "Not for navigation"',
  async content => {
    await openEditor(content);

    await tap(content.title);

    expect(await screen.findByText('Not for navigation')).toBeOnTheScreen();
  },
);
