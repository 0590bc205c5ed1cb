import type {Scene, SceneDriver} from '../types';

async function openDeviceImport(app: SceneDriver): Promise<void> {
  await app.openTab('Contacts');
  await app.pressButton('Import from device');
}

export const scenes: Scene[] = [
  {
    name: 'duplicates-merged',
    async run(app: SceneDriver): Promise<void> {
      await app.openMenuEntry('Duplicates');
      await app.waitForText('Nora Whitfield');
      await app.captureScreen('duplicates-review');
      await app.pressButton('Keep all separate');
      await app.captureScreen('duplicates-keep-all');
      await app.pressButton('Cancel');
      await app.openTab('Merged');
      await app.waitForText('Same email address');
    },
  },
  {
    name: 'duplicates-review-empty',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await app.openMenuEntry('Duplicates');
      await app.waitForText('No recent merges');
      await app.captureScreen('duplicates-merged-empty');
      await app.openTab('To review');
      await app.waitForText('Nothing to review');
    },
  },
  {
    name: 'device-import-settings',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await openDeviceImport(app);
      await app.captureScreen('device-import-intro');
      await app.pressButton('Choose contacts');
      await app.pressRole('checkbox', /Ben Sorensen/);
      await app.pressButton('Import 1 contact');
      await app.pressButton('Done');

      await openDeviceImport(app);
      await app.pressButton('Choose contacts');
      await app.pressRole('checkbox', /Amara Nwosu/);
      await app.pressRole('checkbox', /Dmitri Volkov/);
      await app.captureScreen('device-import-choose');
      await app.pressButton('Import 2 contacts');
      await app.pressButton('Done');

      await openDeviceImport(app);
      await app.pressButton('Import all contacts');
      await app.waitForText('Import finished');
      await app.captureScreen('device-import-result');
      await app.pressButton('Done');
      await app.openMenuEntry('Settings');
      await app.scrollToText('Add new phone contacts');
    },
  },
  {
    name: 'device-import-banner',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await app.controlAdapters(({deviceContacts}) => {
        deviceContacts.setRecords([]);
        deviceContacts.setPromptResult('limited');
      });
      await openDeviceImport(app);
      await app.pressButton('Choose contacts');
      await app.waitForText('No contacts to import');
      await app.captureScreen('device-import-limited');
      await app.controlAdapters(({deviceContacts, foreground}) => {
        deviceContacts.setPermission('denied');
        foreground.setInForeground(false);
        foreground.setInForeground(true);
      });
      await app.waitForText('Contacts access is off');
      await app.captureScreen('device-import-denied');
      await app.pressButton('Back');
      await app.waitForText(/allow it in settings/);
    },
  },
  {
    name: 'device-import-progress',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await openDeviceImport(app);
      // The import ends by storing its time. A write that never settles keeps its progress shown.
      await app.controlAdapters(({settingsStorage}) => {
        settingsStorage.setItem = () => Promise.race([]);
      });
      await app.pressButton('Import all contacts');
      await app.waitForText('Looking for duplicates');
    },
  },
];
