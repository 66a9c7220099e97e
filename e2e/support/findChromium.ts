import which from 'which';

const usualCommands = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : usualCommands;
  for (const command of commands) {
    const executable = which.sync(command, { nothrow: true });
    if (executable !== null) {
      return executable;
    }
  }
  throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.');
}
