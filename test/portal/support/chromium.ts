import which from 'which';

/** The installed browser: CHROMIUM_PATH, or the first of the usual names on the PATH. */
export function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${names.join(', ')} is installed. Install Chromium or set CHROMIUM_PATH.`);
  }
  return executablePath;
}
