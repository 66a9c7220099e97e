import type { Permissions } from '../../../src/device/Permissions';

const states = { granted: 'granted', prompt: 'askable', denied: 'refused' } as const;

async function checkLocation() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return states[state];
}

// A browser prompts only when asked for a position. The timeout starts after the answer.
function requestLocation() {
  return new Promise<'granted' | 'refused'>(resolve => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'refused' : 'granted'),
      { timeout: 1 },
    );
  });
}

/** The preview's camera is a file chooser, which needs no permission. */
export const permissions: Permissions = {
  check: async name => (name === 'camera' ? 'granted' : checkLocation()),
  request: async name => (name === 'camera' ? 'granted' : requestLocation()),
  async openSettings() {
    window.alert("A phone opens its Settings here. In a browser, use this site's settings.");
  },
};
