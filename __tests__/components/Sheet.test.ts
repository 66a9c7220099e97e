import { act, screen } from '@testing-library/react-native';
import { addFrom } from '../screens/evidence/evidenceSteps';
import { openTab, tap } from '../support/actions';
import { openAs } from '../support/app';
import { openCaseAt } from '../support/cases';

test('a screen reader cannot reach the screen under a sheet', async () => {
  await openAs('researcher');

  await tap('Help');

  expect(screen.queryByRole('tab', { name: 'Archive' })).toBeNull();
});

test('a screen reader gets the screen back when its sheet closes', async () => {
  await openAs('researcher');
  await tap('Help');

  await tap('Close');

  expect(await screen.findByRole('tab', { name: 'Archive' })).toBeOnTheScreen();
});

describe('a sheet that opens after its screen was left', () => {
  async function refusePhotosFromAnotherTab() {
    const { phone } = await openCaseAt('Evidence');
    let refuse = () => {};
    const answer = new Promise<'refused'>(resolve => (refuse = () => resolve('refused')));
    jest.spyOn(phone.device.pickers, 'pickPhotos').mockReturnValue(answer);
    await addFrom('Choose photos');
    await openTab('Archive');
    await act(async () => refuse());
  }

  test('stays off the screen in front', async () => {
    await refusePhotosFromAnotherTab();

    expect(screen.queryByText('Not added')).toBeNull();
  });

  test('shows when its own screen is back', async () => {
    await refusePhotosFromAnotherTab();

    await openTab('Research');

    expect(await screen.findByText('Not added')).toBeOnTheScreen();
  });
});
