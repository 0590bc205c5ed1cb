import type {Scene, SceneDriver} from '../types';

const PLAYBOOK_FILE = {
  name: 'Trade fair follow-ups.csv',
  text: [
    'kind,title,subject,message,link',
    'Thank-you note,Thanks for stopping by,Good to meet you,"Hi {{firstName}}, thank you for stopping by our stand.",',
    'Demo video,The stand demo,,"Hi {{firstName}}, here is the demo you saw, to show your team.",video.example/stand',
    'Pitch deck,Fair deck,,Here are the slides.,ftp://files.example/deck',
  ].join('\n'),
};

async function openPlaybook(app: SceneDriver, name: RegExp): Promise<void> {
  await app.openTab('Playbooks');
  await app.pressButton(name);
}

export const scenes: Scene[] = [
  {
    name: 'playbooks-no-match',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Playbooks');
      await app.waitForText('Clinic outreach');
      await app.captureScreen('playbooks');
      await app.typeText('Search playbooks and messages', 'thank');
      await app.waitForText('Thanks for the depot tour');
      await app.captureScreen('playbooks-search');
      await app.typeText('Search playbooks and messages', 'depot');
      await app.pressButton('All industries');
      await app.captureScreen('playbooks-industry-filter');
      await app.pressRole('radio', 'Healthcare');
      await app.waitForText('No playbooks match');
    },
  },
  {
    name: 'playbooks-share-picker',
    async run(app: SceneDriver): Promise<void> {
      await openPlaybook(app, /^Logistics first meeting/);
      await app.waitForText('Two-minute demo');
      await app.captureScreen('playbooks-detail');
      await app.pressButton('Reorder');
      await app.captureScreen('playbooks-reorder');
      await app.pressButton('Done');
      await app.pressButton('More for Two-minute demo');
      await app.captureScreen('playbooks-item-options');
      await app.pressButton('Move to another playbook');
      await app.captureScreen('playbooks-move-item');
      await app.closeSheet();
      await app.pressText('Two-minute demo');
      await app.waitForText(/^Preview for/);
      await app.captureScreen('playbooks-item-editor');
      await app.scrollToText(/^Preview for/);
      await app.captureScreen('playbooks-item-preview');
      await app.pressButton('Cancel');
      await app.pressButton('Share Two-minute demo');
      await app.waitForText('Daniel Okafor');
    },
  },
  {
    name: 'playbooks-media',
    async run(app: SceneDriver): Promise<void> {
      await openPlaybook(app, /^Logistics first meeting/);
      await app.controlAdapters(adapters => adapters.network.setOnline(false));
      await app.pressRole('link', 'Open the link of Two-minute demo');
      await app.captureScreen('playbooks-media-offline');
      await app.controlAdapters(adapters => adapters.network.setOnline(true));
      await app.waitForText(/the linked page appears here/);
    },
  },
  {
    name: 'playbooks-item-errors',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Playbooks');
      await app.waitForText('Your playbooks go here');
      await app.captureScreen('playbooks-empty');
      await app.pressButton('Write my own');
      await app.typeText('Name', 'Renewals');
      await app.captureScreen('playbooks-new');
      await app.pressButton(/^Industry/);
      await app.typeText('Search or add an industry', 'Pro');
      await app.captureScreen('playbooks-industry-picker');
      await app.pressRole('radio', 'Property');
      await app.pressButton('Create playbook');
      await app.waitForText(/^An item is a message/);
      await app.captureScreen('playbooks-detail-empty');
      await app.pressButton('Add item');
      await app.pressButton(/^Kind of item/);
      await app.captureScreen('playbooks-item-kind');
      await app.pressRole('radio', /Follow-up/);
      await app.typeText('Message', 'Hi {{nickname}}, your contract renews next month.');
      await app.typeText('Link', 'ftp://files.example/deck');
      await app.pressButton('Save');
      await app.waitForText('Give the item a title.');
    },
  },
  {
    name: 'playbooks-media-error',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Playbooks');
      await app.pressButton('Load a playbook');
      await app.captureScreen('playbooks-load');
      await app.pressButton(/Import a CSV file/);
      await app.captureScreen('playbooks-import');
      await app.controlAdapters(
        (adapters, file) => adapters.files.setFileToPick(file),
        PLAYBOOK_FILE,
      );
      await app.pressButton('Choose a file');
      await app.waitForText('Row 4');
      await app.captureScreen('playbooks-import-preview');
      await app.pressButton('Back');
      await app.pressButton(/Software evaluation/);
      await app.captureScreen('playbooks-starter');
      await app.pressButton('Add to my playbooks');
      await app.waitForText('Items (6)');
      await app.captureScreen('playbooks-starter-loaded');
      await app.pressButton(/^Add a link to/);
      await app.typeText('Link', 'unreachable.example/deck');
      await app.pressButton('Save');
      await app.pressRole('link', /^Open the link of/);
      await app.waitForText("This page didn't load");
    },
  },
  {
    name: 'playbooks-audience',
    login: 'admin',
    async run(app: SceneDriver): Promise<void> {
      await openPlaybook(app, /^Spring launch/);
      await app.waitForText('Launch video');
      await app.controlAdapters(adapters => adapters.network.setOnline(false));
      await app.pressButton('Playbook options');
      await app.captureScreen('playbooks-options');
      await app.pressButton('Edit details');
      await app.captureScreen('playbooks-edit-details');
      await app.closeSheet();
      await app.pressButton('Playbook options');
      await app.pressButton('Duplicate playbook');
      await app.waitForText('Spring launch (copy)');
      await app.pressButton('Playbook options');
      await app.pressButton('Publish a copy');
      await app.captureScreen('playbooks-publish-copy');
      await app.pressButton(/^Who can use it/);
    },
  },
  {
    name: 'playbooks-read-only-message',
    login: 'partner',
    async run(app: SceneDriver): Promise<void> {
      await openPlaybook(app, /^Spring launch/);
      await app.waitForText('Launch video');
      await app.captureScreen('playbooks-read-only');
      await app.pressText('Live arrival times');
    },
  },
];
