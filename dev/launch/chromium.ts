import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const candidates = process.env.CHROMIUM_PATH ? [String(process.env.CHROMIUM_PATH)] : NAMES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.');
  // Charts need WebGL, which a machine with no GPU gives only in software.
  return { executablePath, args: ['--enable-unsafe-swiftshader', '--disable-quic'] };
}
