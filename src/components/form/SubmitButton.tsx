import type { ComponentProps } from 'react';
import type { Action } from '../../hooks/useAction';
import { Button } from '../Button';
import { FailureNotice } from '../FailureNotice';

type Props = Omit<ComponentProps<typeof Button>, 'onPress' | 'isBusy'> & { action: Action };

/** A button that spins while its action runs, with the action's failure above it. */
export function SubmitButton({ action, ...button }: Props) {
  return (
    <>
      <FailureNotice error={action.error} onRetry={action.run} />
      <Button {...button} isBusy={action.isRunning} onPress={action.run} />
    </>
  );
}
