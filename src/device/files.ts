import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles, OutgoingFile } from './types';

const APPLE_TYPES: Record<OutgoingFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

const outbox = () => new Directory(Paths.cache, 'shared');
/** Where expo-document-picker leaves its copies. */
const inbox = () => new Directory(Paths.cache, 'DocumentPicker');

export const files: DeviceFiles = {
  // The file outlives the call, because on Android the receiving app reads it later.
  async share({ name, mimeType, text }) {
    const file = new File(outbox(), name.replace(/[\s\\/:*?"<>|#%]+/g, '-'));
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: name });
  },

  // Any type may be picked: Android's file providers disagree about what a CSV is.
  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: asset.size ?? file.size, text: () => file.text() };
  },

  forget() {
    for (const folder of [outbox(), inbox()]) if (folder.exists) folder.delete();
  },
};
