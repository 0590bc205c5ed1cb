import type {Scene} from '../types';

export const scenes: Scene[] = [
  {
    name: 'recents-item-sheet',
    async run(app) {
      await app.openTab('Recents');
      await app.captureScreen('recents');
      await app.longPressText('Job title changed on your phone');
      await app.captureScreen('recents-selection');
      await app.pressButton('Delete 1 item');
      await app.captureScreen('recents-delete-confirmation');
      await app.pressButton('Cancel');
      await app.pressButton('Cancel selection');
      await app.typeText('Search history and notes', 'zeppelin');
      await app.captureScreen('recents-no-match');
      await app.pressButton('Clear search and filters');
      await app.pressButton('All activity');
      await app.captureScreen('recents-type-filter');
      await app.pressText('Contact updates');
      await app.pressText('Job title changed on your phone');
    },
  },
  {
    name: 'sync-status-offline',
    login: 'empty',
    async run(app) {
      await app.openTab('Recents');
      await app.captureScreen('recents-empty');
      await app.controlAdapters(adapters => adapters.network.setOnline(false));
      await app.openTab('Dashboard');
      await app.pressButton('Sync status: Offline');
    },
  },
];
