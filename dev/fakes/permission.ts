type BasePermission = 'undetermined' | 'granted';

export interface FakePermissionControls<Permission> {
  getPermissionSync(): Permission;
  /** The permission starts as `undetermined`. */
  setPermission(permission: Permission): void;
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPromptResult(permission: Permission): void;
}

interface FakePermission<Permission> extends FakePermissionControls<Permission> {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

export function createFakePermission<Permission>(): FakePermission<Permission | BasePermission> {
  let permission: Permission | BasePermission = 'undetermined';
  let promptResult: Permission | BasePermission = 'granted';
  return {
    getPermission: async () => permission,
    getPermissionSync: () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = promptResult;
      }
      return permission;
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
  };
}
