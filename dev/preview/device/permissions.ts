import type { Permissions } from '../../../src/device/Permissions';

const states = { granted: 'granted', prompt: 'askable', denied: 'refused' } as const;

export const permissions: Permissions = {
  async check() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return states[state];
  },
  // A browser prompts only when asked for a position. The timeout starts after the answer.
  request: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        error => resolve(error.code === error.PERMISSION_DENIED ? 'refused' : 'granted'),
        { timeout: 1 },
      );
    }),
  async openSettings() {
    window.alert("A phone opens its Settings here. In a browser, use this site's settings.");
  },
};
