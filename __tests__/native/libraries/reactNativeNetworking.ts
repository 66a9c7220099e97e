// Stands in for the native networking beneath React Native's own XMLHttpRequest.

export const REQUEST_ID = 1;

const listeners = new Map<string, (details: unknown[]) => void>();

export const networking = {
  sendRequest: jest.fn(),
  abortRequest: jest.fn(),
  addListener(event: string, listener: (details: unknown[]) => void) {
    listeners.set(event, listener);
    return { remove: () => listeners.delete(event) };
  },
};

export function emit(event: string, ...details: unknown[]) {
  listeners.get(event)?.([REQUEST_ID, ...details]);
}

/** Gives the latest request its id, as the native side does, and says what was asked. */
export function acceptRequest() {
  const [method, , url, headers, form, , , , giveId] = networking.sendRequest.mock.lastCall;
  giveId(REQUEST_ID);
  return { method, url, headers, parts: form.getParts() };
}
