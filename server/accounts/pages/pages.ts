import { limits } from '@lagan/domain/limits';
import { layout } from './layout';

// No page holds any text from a request. A form posts to its own address, which has the token.

export const verifyForm = layout(
  'Verify your email',
  `<p>Confirm that this address is yours to start your own research cases.</p>
  <form method="post"><button>Verify my email</button></form>`,
);

export const verified = layout(
  'Email verified',
  `<p>Go back to Lagan and tap <strong>I've verified</strong>. You can close this page.</p>`,
);

export function resetForm({ refused }: { refused: boolean }) {
  return layout(
    'Reset your password',
    `<p>A new password signs you out of Lagan on every device.</p>
    <form method="post">
      <label for="password">New password</label>
      <input id="password" name="password" type="password" autocomplete="new-password"
        required autofocus aria-describedby="rule" aria-invalid="${refused}">
      <small id="rule" role="${refused ? 'alert' : 'note'}">
        ${refused ? 'That password was not saved.' : ''}
        Use ${limits.passwordMinimumLength} to ${limits.passwordLength} characters,
        with a letter and a digit.
      </small>
      <button>Set new password</button>
    </form>`,
  );
}

export const passwordChanged = layout(
  'Password changed',
  '<p>Go back to Lagan and sign in with your new password. You can close this page.</p>',
);

export const deadLink = layout(
  'This link has expired or was already used',
  `<p>If you have used it, you are all set: go back to Lagan and carry on.</p>
  <p>Otherwise ask for a new link in the app, with <strong>Resend</strong> or
  <strong>Forgot password</strong>.</p>`,
);

export const failure = layout(
  'Something went wrong',
  '<p>Wait a moment, then open the link in your email again.</p>',
);
