import type { PermissionResponse } from 'expo';
import type { Permission } from './types';

export function toPermission({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
