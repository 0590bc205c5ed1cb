import type {Scene, SceneDriver} from '../types';

export const scenes: Scene[] = [
  {
    name: 'recents-item-sheet',
    async run(app: SceneDriver): Promise<void> {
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
      await app.pressButton('Everyone');
      await app.captureScreen('contact-picker');
      await app.pressText('Marta Lindqvist');
      await app.pressButton('Marta Lindqvist');
      await app.captureScreen('recents-contact-filter');
      await app.closeSheet();
      await app.pressButton('All activity');
      await app.captureScreen('recents-type-filter');
      await app.pressText('Contact updates');
      await app.pressText('Job title changed on your phone');
    },
  },
];
