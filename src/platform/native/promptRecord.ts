import type {KeyValueStorage} from '../adapters';

interface PromptRecord {
  /** Returns the state of a permission, given whether Android reports it as granted. */
  getPermission(isGranted: boolean): Promise<'undetermined' | 'granted' | 'denied'>;
  recordPrompt(): Promise<void>;
}

/** Android reports "never asked" and "refused" alike, so the app stores whether it has asked. */
export function createPromptRecord(storage: KeyValueStorage, permissionName: string): PromptRecord {
  const key = `hasPrompted:${permissionName}`;
  return {
    async getPermission(isGranted) {
      if (isGranted) {
        // Android revokes the permissions of an unused app, which may then ask again.
        await storage.removeItem(key);
        return 'granted';
      }
      return (await storage.getItem(key)) === null ? 'undetermined' : 'denied';
    },
    recordPrompt: () => storage.setItem(key, 'true'),
  };
}
