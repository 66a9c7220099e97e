import { fireEvent, render, screen } from '@testing-library/react-native';
import { ConfirmDialog } from '../../src/native/ConfirmDialog';

jest.useFakeTimers();

function renderDialog({ visible = true } = {}) {
  const answers: string[] = [];
  render(
    <ConfirmDialog
      visible={visible}
      title="Discard changes?"
      message="What you typed will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => answers.push('confirm')}
      onCancel={() => answers.push('cancel')}
    />,
  );
  return answers;
}

test('shows the question and what follows from it', () => {
  renderDialog();

  expect(screen.getByRole('header', { name: 'Discard changes?' })).toBeOnTheScreen();
  expect(screen.getByText('What you typed will be lost.')).toBeOnTheScreen();
});

test('shows nothing until it is visible', () => {
  renderDialog({ visible: false });

  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
});

test.each([
  ['Discard', 'confirm'],
  ['Keep editing', 'cancel'],
])('pressing %s answers %s', (name, answer) => {
  const answers = renderDialog();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(answers).toEqual([answer]);
});

test("the system's back action cancels", () => {
  const answers = renderDialog();

  fireEvent(screen.getByText('Discard changes?'), 'requestClose');

  expect(answers).toEqual(['cancel']);
});
