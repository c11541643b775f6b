import type { Permission } from '../../../src/device/types';
import type { PermissionSetting } from '../phoneState';
import type { Stored } from '../stored';

export function standInPermission(setting: Stored<PermissionSetting>) {
  // On a phone, a permission changes in a prompt or in Settings, and then the app comes back to the front.
  setting.subscribe(() => document.dispatchEvent(new Event('visibilitychange')));

  async function permission(): Promise<Permission> {
    const current = setting.get();
    return current === 'refuses' ? 'undetermined' : current;
  }
  async function requestPermission(): Promise<Permission> {
    if (setting.get() === 'undetermined') setting.set('granted');
    if (setting.get() === 'refuses') setting.set('denied');
    return permission();
  }
  return { permission, requestPermission };
}
