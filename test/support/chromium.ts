import { addresses } from '../../dev/launcher/environment';
import { findChromium } from '../../dev/launcher/preflight';

export const ZONE = 'America/New_York';

export const PHONE = {
  baseURL: addresses.origin('web'),
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: ZONE,
};

const FEATURES_OFF = [
  // Even headless, each window would spend a second of CPU on the popups of its address bar.
  'InitialWebUI,PreloadTopChromeWebUI,WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
  // This list replaces Playwright's, so these of its entries are repeated.
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
];

/** The machine's own Chromium, unable to resolve any outside host. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-gpu',
    `--disable-features=${FEATURES_OFF.join()}`,
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});
