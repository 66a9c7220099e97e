import { createConnectivity } from '../../src/native/connectivity';

type Listener = (state: { isConnected: boolean | null; isInternetReachable: boolean }) => void;

const mockListeners = new Set<Listener>();
let mockShouldProbe = () => true;

jest.mock('@react-native-community/netinfo', () => ({
  configure({ reachabilityShouldRun = mockShouldProbe }) {
    mockShouldProbe = reachabilityShouldRun;
    mockListeners.clear();
  },
  addEventListener(listener: Listener) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

/** With its probe off, the library always calls the internet unreachable. */
function reportConnection(isConnected: boolean | null) {
  mockListeners.forEach(listener => listener({ isConnected, isInternetReachable: false }));
}

test.each([
  { isConnected: true, isOnline: true },
  { isConnected: null, isOnline: true },
  { isConnected: false, isOnline: false },
])('isConnected $isConnected means that online is $isOnline', ({ isConnected, isOnline }) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  reportConnection(isConnected);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('a second subscriber does not silence the first', () => {
  const connectivity = createConnectivity();
  const first = jest.fn();
  connectivity.subscribe(first);
  connectivity.subscribe(jest.fn());

  reportConnection(false);

  expect(first).toHaveBeenCalledWith(false);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);

  unsubscribe();
  reportConnection(false);

  expect(listener).not.toHaveBeenCalled();
});

test("turns off the library's polling of a Google host", () => {
  createConnectivity();

  expect(mockShouldProbe()).toBe(false);
});
