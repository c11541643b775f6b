import { addresses } from '../../dev/launcher/environment';
import { findChromium } from '../../dev/launcher/preflight';

export const ZONE = 'America/New_York';

export const PHONE = {
  baseURL: addresses.origin('web'),
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: ZONE,
};

/** The machine's own Chromium, unable to resolve any outside host. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-gpu',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});
