import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns PAKADTO_CHROMIUM_PATH, or else the first installed Chromium or Chrome. */
export function findChromium(): string {
  const executablePath =
    process.env.PAKADTO_CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set PAKADTO_CHROMIUM_PATH.');
  }
  return executablePath;
}
