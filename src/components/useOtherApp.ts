import { useServices } from '../services';
import { useToast } from './common';

const APPS = { maps: 'a maps app', call: 'a phone app', text: 'a messages app' };

/** Hands an address or a phone number to the app that takes it. */
export function useOtherApp() {
  const { open } = useServices().device;
  const toast = useToast();
  return (app: keyof typeof APPS, target: string) =>
    open[app](target).catch(() => toast(`This device could not open ${APPS[app]} for ${target}.`));
}
