import { fireEvent, screen } from '@testing-library/react-native';
import { choose, fillIn, tap, tick } from '../../support/actions';
import { FIRST_ID, openEditor, publish, startRecord } from './editor';

function startWreck(fields: Record<string, string> = {}) {
  return startRecord('wreck', { Latitude: '36.05', Longitude: '-4.75', ...fields });
}

test('a position can be picked on the map', async () => {
  await openEditor();
  await startWreck();
  await tap('Pick on the map');

  fireEvent.press(await screen.findByLabelText('Map to pick a position on'), {
    lat: 36.1234567,
    lon: -5,
  });
  await tap('Use this position');

  expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('36.12346');
});

test('a saved draft shows in the list as a draft', async () => {
  await openEditor();
  await startWreck();

  await tap('Save draft');

  expect(await screen.findByRole('button', { name: 'Mercedes' })).toHaveTextContent(/Draft/);
});

test.each([
  ['Latitude', "36° 3' N", { lat: 36.05 }],
  ['Longitude', '4,75 W', { lon: -4.75 }],
  ['Year lost', '20 BC', { lostYear: -20 }],
  ['Depth (m)', '12,5', { depthM: 12.5 }],
])('%s is read from "%s"', async (label, typed, stored) => {
  const { read } = await openEditor();
  await startWreck({ [label]: typed });

  await publish();

  expect(await read(FIRST_ID)).toMatchObject(stored);
});

test('a wreck of unknown position is saved without coordinates', async () => {
  const { read } = await openEditor();
  await startWreck();

  await choose('Unknown');
  await publish();

  expect(await read(FIRST_ID)).toMatchObject({ lat: null, lon: null });
});

test.each([
  [{ Title: ' ' }, 'Enter a title.'],
  [{ Latitude: '96' }, 'A latitude lies between -90 and 90.'],
  [{ Longitude: '' }, 'Enter a longitude, or mark the position as unknown.'],
  [{ 'Year built': '1900', 'Year lost': '1804' }, 'A ship cannot be built after it was lost.'],
])('%j is refused with "%s"', async (fields, problem) => {
  await openEditor();
  await startWreck(fields);

  await tap('Publish');

  expect(await screen.findByRole('alert', { name: problem })).toBeOnTheScreen();
});

test('a save that fails keeps what was typed', async () => {
  const { phone } = await openEditor();
  await startWreck();
  phone.goOffline();

  await tap('Publish');

  await screen.findByRole('alert', { name: /You're offline/ });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mercedes');
});

test('leaving a changed form asks first', async () => {
  await openEditor();
  await startWreck();

  await tap('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('Unpublish turns a published record into a draft', async () => {
  const { record, read } = await openEditor({ title: 'Vasa' });
  await tap('Vasa');

  await tap('Unpublish');

  await screen.findByText(/Saved as a draft/);
  expect(await read(record.id)).toMatchObject({ status: 'draft' });
});

describe('when another curator saved the record first', () => {
  async function saveSecond() {
    const editor = await openEditor({ title: 'Vasa' });
    await tap('Vasa');
    await fillIn({ History: 'Mine' });
    await editor.change(editor.record, { history: 'Theirs' });
    editor.phone.returnToApp();
    await tap('Save');
    await screen.findByRole('alert', { name: /curator/ });
    return editor;
  }

  test('the refused save keeps what was typed', async () => {
    await saveSecond();

    expect(screen.getByLabelText('History')).toHaveDisplayValue('Mine');
  });

  test('the curator can choose to replace the other version', async () => {
    const { record, read } = await saveSecond();

    await tap('Save my version over theirs');

    await screen.findByText('Saved and published.');
    expect(await read(record.id)).toMatchObject({ history: 'Mine' });
  });
});

test('a wreck can be marked as a protected site', async () => {
  const { read } = await openEditor({ title: 'Vasa' });
  await tap('Vasa');

  await tick('Protected site');
  await publish('Save');

  expect(await read(FIRST_ID)).toMatchObject({ isProtected: true });
});
