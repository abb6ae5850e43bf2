import which from 'which';

const BROWSER_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

export function getLaunchOptions() {
  const executablePath: string | null | undefined =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-gpu'] };
}
