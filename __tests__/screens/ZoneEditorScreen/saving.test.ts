import { screen } from '@testing-library/react-native';
import { choose, tap } from '../../support/actions';
import { restart } from '../../support/app';
import { chooseFromMenu, goToCase, openCaseAt, saveForm } from '../../support/cases';
import { aroundSantaClara, newZone } from '../../support/zones';
import { drag, saveAs, startDrawing, tapMapAt, typePoints } from './drawing';

test('Acceptance check 6: zone contents', async () => {
  await startDrawing({ records: [{}, { title: 'Veronese', lat: 41.2, lon: -8.7 }] });

  await tapMapAt(...aroundSantaClara);
  await saveAs('Western approaches');

  expect(await screen.findByRole('button', { name: 'Santa Clara · 1804' })).toBeOnTheScreen();
  expect(screen.getByText(/^9,94\d\.\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('km²')).toBeOnTheScreen();
  expect(screen.queryByText(/Veronese/)).toBeNull();
});

test('a zone can be typed in degrees and minutes', async () => {
  await startDrawing({ records: [{}] });

  await typePoints('36° 20′ N 6° 30′ W', '36° 20′ N 6° 10′ W', '36° 50′ N 6° 25′ W');
  await saveAs('Survey');

  expect(await screen.findByText('Santa Clara · 1804')).toBeOnTheScreen();
});

test('a zone needs a name', async () => {
  await startDrawing();
  await tapMapAt(...aroundSantaClara);
  await tap('Next');

  await tap('Save');

  expect(await screen.findByText('Name the zone.')).toBeOnTheScreen();
});

test('a half-drawn zone survives the app being killed', async () => {
  const { phone } = await startDrawing();
  await tapMapAt(...aroundSantaClara.slice(0, 2));

  restart(phone);
  await goToCase('Zones');
  await tap('Continue');

  expect(await screen.findByRole('button', { name: 'Point 2' })).toBeOnTheScreen();
});

test('leaving a half-drawn zone asks first', async () => {
  await startDrawing();
  await tapMapAt(aroundSantaClara[0]);

  await tap('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('dragging a corner of a saved zone past a wreck takes it off the list', async () => {
  await openCaseAt('Zones', { items: [newZone('Bay')], records: [{}] });
  await screen.findByText('wreck inside');
  await chooseFromMenu('Bay', 'Edit');

  await drag('Point 3', { lat: 36.2, lon: -6.8 });
  await saveAs('Bay');

  expect(await screen.findByText('wrecks inside')).toBeOnTheScreen();
  expect(screen.queryByText(/Santa Clara/)).toBeNull();
});

test("a saved zone's kind can be changed", async () => {
  await openCaseAt('Zones', { items: [newZone('Bay')] });
  await chooseFromMenu('Bay', 'Edit');
  await tap('Next');

  await choose('Hydrographic');
  await saveForm();

  expect(await screen.findByRole('button', { name: /Hydrographic/ })).toBeOnTheScreen();
});

test('a build with no Maps key points to typing', async () => {
  const { phone } = await openCaseAt('Zones');
  phone.device.MapView = null;
  restart(phone);
  await goToCase('Zones');

  await tap('Draw zone');

  expect(await screen.findByText(/type the corners/)).toBeOnTheScreen();
});
