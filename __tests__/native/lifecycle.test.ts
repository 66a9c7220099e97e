import { AppState, type AppStateStatus } from 'react-native';
import { lifecycle } from '../../src/native/lifecycle';

const handlers = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_event, handler) => {
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
});

function enter(state: AppStateStatus) {
  handlers.forEach(handler => handler(state));
}

test('reports when the app becomes active', () => {
  const listener = jest.fn();
  lifecycle.onReturn(listener);

  enter('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['inactive', 'background'] as const)('does not report the %s state', state => {
  const listener = jest.fn();
  lifecycle.onReturn(listener);

  enter(state);

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = lifecycle.onReturn(listener);

  unsubscribe();
  enter('active');

  expect(listener).not.toHaveBeenCalled();
});
