import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { tap } from '../support/actions';
import { openAsGuest } from '../support/app';

test("VoiceOver is told a field's problem", async () => {
  await openAsGuest();

  await tap('Sign in');
  await screen.findByText('Enter your password.');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter your password.',
    { queue: true },
  );
});
