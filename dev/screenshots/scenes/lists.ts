import type {Scene, SceneDriver} from '../types';

export const scenes: Scene[] = [
  {
    name: 'lists-delete-confirmation',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Lists');
      await app.captureScreen('lists');
      await app.pressText('Needs fixing');
      await app.captureScreen('lists-system-list');
      await app.pressButton('Back');
      await app.pressText('Closing this quarter');
      await app.captureScreen('lists-custom-list');
      await app.pressButton('Add');
      await app.captureScreen('lists-add-members');
      await app.closeSheet();
      await app.pressButton('List options');
      await app.captureScreen('lists-options');
      await app.pressButton('Delete list');
    },
  },
  {
    name: 'lists-custom-list-empty',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Recents');
      await app.captureScreen('recents-empty');
      await app.controlAdapters(async ({notifications}) => {
        notifications.setPermission('granted');
        await notifications.displayNotification({
          id: 'stale',
          contactId: 'deleted',
          title: '',
          body: '',
        });
        notifications.pressNotification('stale');
      });
      await app.waitForText(/no longer available/);
      await app.captureScreen('notification-contact-unavailable');
      await app.pressText(/no longer available/);
      await app.openTab('Lists');
      await app.captureScreen('lists-empty');
      await app.pressText('Going cold');
      await app.captureScreen('lists-system-list-empty');
      await app.pressButton('Back');
      await app.pressButton('New list');
      await app.typeText('List name', 'Renewals');
      await app.captureScreen('lists-new');
      await app.pressButton('Create list');
      await app.waitForText('Nobody in this list');
    },
  },
];
