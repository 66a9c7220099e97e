import type { BrowserContext } from '@playwright/test';
import { LOOPBACK } from '../../dev/services/services';

const messagesThatAreNotOurs = [
  // Chromium logs each refused or offline request, even when the app handles it.
  /^Failed to load resource/,
  // Paper asks for the phone's animation driver, which a browser lacks.
  /^Animated: `useNativeDriver` is not supported/,
  // Chromium and model-viewer both remark on how slow 3D is without a graphics card.
  /GPU stall due to ReadPixels/,
  /^rAF timed out in updateSource/,
];

/** Adds console warnings, errors and requests to other hosts to `problems`. */
export async function watchForProblems(context: BrowserContext, problems: string[]) {
  context.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !messagesThatAreNotOurs.some(pattern => pattern.test(message.text()))) {
      problems.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', uncaught => problems.push(`Uncaught: ${uncaught.error().stack}`));
  await context.route(
    url => url.protocol.startsWith('http') && url.hostname !== LOOPBACK,
    route => {
      problems.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );
}
