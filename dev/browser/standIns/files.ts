import type { DeviceFiles } from '../../../src/device/types';
import { phoneState } from '../phoneState';

/** Sharing downloads the file, and picking opens the browser's file dialog. */
export const files: DeviceFiles = {
  async share(file) {
    phoneState.shared.update((shared) => [...shared, file].slice(-3));
    const href = URL.createObjectURL(new Blob([file.text], { type: file.mimeType }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    URL.revokeObjectURL(href);
  },
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),
  forget: () => phoneState.shared.set([]),
};
