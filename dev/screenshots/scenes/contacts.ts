import type {Scene, SceneDriver} from '../types';

function searchContacts(app: SceneDriver, query: string): Promise<void> {
  return app.typeText('Search name, company or number', query);
}

async function openContactDetail(app: SceneDriver, name: string): Promise<void> {
  await app.pressButton(new RegExp(`^More for ${name}`));
  await app.pressButton('Contact details');
}

export const scenes: Scene[] = [
  {
    name: 'contacts-side-menu',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Contacts');
      await app.waitForText(/^All contacts · \d/);
      await app.captureScreen('contacts');
      await app.pressButton('Import or export a file');
      await app.captureScreen('contacts-file-actions');
      await app.closeSheet();
      await app.pressButton(/^Filter by list/);
      await app.captureScreen('contacts-list-filter');
      await app.closeSheet();

      await searchContacts(app, 'ruth');
      await app.pressButton('Call Ruth Abbott');
      await app.captureScreen('contacts-do-not-contact');
      await app.pressButton('Cancel');
      await searchContacts(app, 'daniel');
      await app.pressButton('More for Daniel Okafor');
      await app.captureScreen('contacts-more');
      await app.closeSheet();
      await searchContacts(app, 'harbor');
      await app.pressText('Daniel Okafor');
      await app.waitForText('Full history');
      await app.captureScreen('contacts-flipped');

      await searchContacts(app, 'zeppelin');
      await app.controlAdapters(adapters => adapters.network.setOnline(false));
      await app.waitForText('No matching contacts');
      await app.captureScreen('contacts-no-match-offline');
      await app.pressButton('Open menu');
      // Hovering waits until the menu has stopped moving.
      await app.getByRole('menuitem', 'My profile').hover();
    },
  },
  {
    name: 'contacts-delete',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Contacts');
      await searchContacts(app, 'wilhelmina');
      await app.waitForText(/^Wilhelmina/);
      await app.captureScreen('contacts-long-name');
      await searchContacts(app, 'daniel');
      await app.swipeLeft('Daniel Okafor');
      await app.waitForText('First name');
      await app.captureScreen('contacts-detail');
      await app.pressRole('switch', 'Do not contact');
      await app.scrollToText('New list');
      await app.captureScreen('contacts-detail-lists');
      await app.pressButton('Delete contact');
    },
  },
  {
    name: 'contacts-company-detail',
    login: 'partner',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Contacts');
      await searchContacts(app, 'priya');
      await app.waitForText(/^Shared by/);
      await app.captureScreen('contacts-company');
      await openContactDetail(app, 'Priya Raman');
      await app.waitForText('Job title');
    },
  },
  {
    name: 'contacts-flipped-empty',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Contacts');
      await app.waitForText('No contacts yet');
      await app.captureScreen('contacts-empty');
      await app.pressButton('Add');
      await app.pressButton('Save');
      await app.captureScreen('contacts-new');
      await app.typeText('First name', 'Noor');
      await app.typeText('Phone 1', '415 555 0188');
      await app.pressButton('Phone 1 label: Mobile');
      await app.captureScreen('contacts-label');
      await app.pressRole('radio', 'Work');
      await app.pressButton('Save');
      await app.pressButton('More for Noor');
      await app.captureScreen('contacts-more-no-email');
      await app.closeSheet();
      await app.pressText('(415) 555-0188');
      await app.waitForText(/^Nothing yet/);
    },
  },
];
