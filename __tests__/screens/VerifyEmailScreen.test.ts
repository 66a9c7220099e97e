import { screen } from '@testing-library/react-native';
import { openVerificationMail } from '../../dev/fake-api/accounts';
import { openTab, tap } from '../support/actions';
import { openAs } from '../support/app';

const MINUTE_MS = 60_000;

afterEach(() => jest.restoreAllMocks());

test('it shows the address that the link went to', async () => {
  const { account } = await openAs('unverified');

  expect(screen.getByText(account.email)).toBeOnTheScreen();
});

test('"I\'ve verified" opens the tabs once the link has been used', async () => {
  const { api, account } = await openAs('unverified');
  await tap("I've verified");
  await screen.findByRole('alert');
  await openVerificationMail(api, account.email);

  await tap("I've verified");

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
});

test('coming back from the link opens the tabs without a tap', async () => {
  const { api, phone, account } = await openAs('unverified');
  await openVerificationMail(api, account.email);

  phone.returnToApp();

  expect(await screen.findByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
});

test('Resend sends another link', async () => {
  const { api } = await openAs('unverified');
  api.clock.advance(MINUTE_MS);

  await tap('Resend');

  await screen.findByText('A new link is on its way.');
  expect(api.mails).toHaveLength(2);
});

test('Resend is offered again after 60 seconds', async () => {
  const { api } = await openAs('unverified');
  api.clock.advance(MINUTE_MS);
  await tap('Resend');
  await screen.findByRole('button', { name: /Resend in \d+ s/, disabled: true });

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE_MS);

  expect(await screen.findByRole('button', { name: 'Resend' })).toBeEnabled();
});

test('someone who browses for now is reminded to verify in Research', async () => {
  await openAs('unverified');

  await tap('Browse for now');
  await openTab('Research');

  expect(await screen.findByText('Verify your email first')).toBeOnTheScreen();
});
