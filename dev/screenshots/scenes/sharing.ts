import type {Scene, SceneDriver} from '../types';

async function openComposer(app: SceneDriver, firstName: string): Promise<void> {
  await app.openTab('Contacts');
  await app.getByRole('searchbox', /Search/).fill(firstName);
  await app.pressButton(new RegExp(`^Share with ${firstName}`));
}

function goOffline(app: SceneDriver): Promise<void> {
  return app.controlAdapters(adapters => adapters.network.setOnline(false));
}

export const scenes: Scene[] = [
  {
    name: 'share-opted-out',
    async run(app: SceneDriver): Promise<void> {
      await openComposer(app, 'Daniel');
      await app.captureScreen('share-choose-item');
      await app.pressButton(/^Two-minute demo/);
      await app.captureScreen('share-email');
      await app.pressButton(/^To:/);
      await app.captureScreen('share-addresses');
      await app.pressRole('radio', /^daniel@/);
      await app.pressRole('radio', 'Text message');
      await app.pressRole('switch', 'Follow up in 3 days');
      await app.captureScreen('share-sms');
      await app.pressButton(/^Playbook:/);
      await app.captureScreen('share-playbooks');
      await app.pressRole('radio', /^Clinic outreach/);
      await app.captureScreen('share-items');
      await app.pressButton(/^Privacy summary/);
      await app.pressButton('Open in Messages');
      await app.captureScreen('share-add-link');
      await app.closeSheet();
      await app.pressButton('Back');
      await openComposer(app, 'Ruth');
      await app.pressButton(/Next$/);
    },
  },
  {
    name: 'share-add-address',
    async run(app: SceneDriver): Promise<void> {
      await openComposer(app, 'Frank');
      await app.pressButton(/Next$/);
      await app.pressRole('radio', 'Email');
      await app.pressButton('To: Add an email address');
      await app.typeText('Email address', 'frank@granitepeak');
      await app.pressButton('Save');
    },
  },
  {
    name: 'share-ai-result',
    isIsolated: true,
    async run(app: SceneDriver): Promise<void> {
      await openComposer(app, 'Marta');
      await app.pressButton(/Next$/);
      await app.pressButton('AI personalise');
      await app.captureScreen('share-ai-consent');
      await app.pressButton('Allow');
      await app.waitForText('Warmer');
      await app.captureScreen('share-ai-tones');
      await app.pressButton(/^Warmer/);
      await app.waitForText('Undo rewrite');
    },
  },
  {
    name: 'share-unsent-empty',
    async run(app: SceneDriver): Promise<void> {
      await goOffline(app);
      await openComposer(app, 'Wilhelmina');
      await app.pressButton(/Next$/);
      await app.typeText('Subject', 'Live arrival times for {{city}}');
      await app.pressButton('Back');
      await app.pressButton(/^Share with Wilhelmina/);
      await app.captureScreen('share-offline-draft');
      await app.pressButton('Send email');
      await app.captureScreen('share-unfilled-fields');
      await app.pressButton('Keep editing');
      await app.typeText('Subject', 'Live arrival times');
      await app.pressButton('Send email');
      await app.openTab('Dashboard');
      await app.getByText(/^Email queued/).waitFor({state: 'hidden'});
      await app.captureScreen('share-queued-notice');
      await app.pressButton('1 email queued');
      await app.captureScreen('share-unsent-list');
      await app.pressButton(/^Wilhelmina/);
      await app.captureScreen('share-detail-queued');
      await app.pressButton('Cancel email');
      await app.pressButton("Don't send");
      await app.waitForText('Nothing is waiting');
    },
  },
  {
    name: 'share-detail-failed',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Recents');
      await app.getByRole('searchbox', /Search/).fill('Dispatch pitch deck');
      await app.pressButton(/Wade Larsen · Email/);
      await app.pressButton('Open message');
      await app.captureScreen('share-detail-sent');
      await app.pressButton('Back');
      await app.pressButton(/Tomás Herrera/);
      await app.pressButton('Open message');
      await app.captureScreen('share-detail-sms');
      await app.pressButton('Back');
      await app.pressButton(/Unconfirmed$/);
      await app.pressButton('Open message');
      await app.captureScreen('share-detail-unconfirmed');
      await app.pressButton('Back');
      await app.pressButton(/Failed$/);
      await app.pressButton('Open message');
    },
  },
  {
    name: 'share-empty-playbook',
    login: 'empty',
    async run(app: SceneDriver): Promise<void> {
      await app.openTab('Contacts');
      await app.pressButton(/^Add/);
      await app.typeText('First name', 'Ana');
      await app.pressButton('Save');
      await app.pressButton('Share with Ana');
      await app.captureScreen('share-no-playbooks');
      await app.pressButton('Go to Playbooks');
      await app.pressButton('Write my own');
      await app.typeText('Name', 'Renewals');
      await app.pressButton('Create playbook');
      await app.pressButton('Back');
      await openComposer(app, 'Ana');
      await app.waitForText('This playbook is empty');
    },
  },
];
