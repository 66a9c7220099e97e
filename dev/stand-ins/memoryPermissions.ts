import type { PermissionName, Permissions } from '../../src/device/Permissions';

export interface MemoryPermissions extends Permissions {
  granted: Set<PermissionName>;
  /** What the user will answer to the system's prompt. */
  answer: 'granted' | 'refused';
  hasOpenedSettings: boolean;
}

/** Behaves as Android does, where a check never reveals an earlier refusal. */
export function createMemoryPermissions(): MemoryPermissions {
  const permissions: MemoryPermissions = {
    granted: new Set(),
    answer: 'granted',
    hasOpenedSettings: false,
    check: async name => (permissions.granted.has(name) ? 'granted' : 'askable'),
    async request(name) {
      if (permissions.answer === 'granted') {
        permissions.granted.add(name);
      }
      return permissions.answer;
    },
    async openSettings() {
      permissions.hasOpenedSettings = true;
    },
  };
  return permissions;
}
