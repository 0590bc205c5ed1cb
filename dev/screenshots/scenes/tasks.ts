import type {Scene, SceneDriver} from '../types';

async function showDashboard(app: SceneDriver): Promise<void> {
  await app.waitForText('Ask about the pilot budget');
  await app.captureScreen('dashboard');
  await app.pressText('Ask about the pilot budget');
  await app.captureScreen('dashboard-follow-up-sheet');
  await app.pressButton('In 3 days');
  await app.pressButton(/^Due: /);
  await app.captureScreen('dashboard-follow-up-sheet-edited');
  await app.closeSheet();
  await app.captureScreen('discard-confirmation');
  await app.pressButton('Discard');
  await app.pressText('Send the revised quote');
  await app.captureScreen('dashboard-action-sheet');
  await app.pressButton('Edit');
  await app.waitForText('Who does it?');
  await app.captureScreen('action-editor');
  await app.pressButton('Cancel');
  await app.pressButton('See all follow-ups');
  await app.waitForText('Luis Ortega');
  await app.captureScreen('follow-up-list');
  await app.pressButton('Back');
  await app.pressButton('See all open actions');
  await app.waitForText('Send the revised quote');
  await app.captureScreen('action-list');
  await app.pressButton('Back');
  await app.openMenuEntry('Notifications');
  await app.waitForText('Follow up with Marta Lindqvist');
}

async function showContactTabs(app: SceneDriver): Promise<void> {
  await app.pressText('Send pricing after the demo');
  await app.pressButton('Open contact');
  await app.waitForText('Called mobile');
  await app.captureScreen('contact-history');
  await app.pressButton(/^Log /);
  await app.captureScreen('log-interaction-sheet');
  await app.closeSheet();
  await app.openTab('Actions');
  await app.waitForText('Past actions');
  await app.captureScreen('contact-actions');
  await app.openTab('Follow-ups');
  await app.waitForText('Past follow-ups');
  await app.captureScreen('contact-follow-ups');
  await app.pressText('Book the demo');
  await app.captureScreen('past-follow-up-sheet');
  await app.closeSheet();
  await app.pressButton('Reset follow-up');
  await app.waitForText(/^This resets/);
  await app.captureScreen('follow-up-reset-sheet');
  await app.closeSheet();
  await app.openTab('Notes');
  await app.waitForText(/^Demo went well/);
  await app.captureScreen('contact-notes');
  await app.pressText(/^Demo went well/);
  await app.waitForText('Edit note');
}

async function showEmptyStates(app: SceneDriver): Promise<void> {
  await app.waitForText('Start with your contacts');
  await app.captureScreen('dashboard-empty');
  await app.controlAdapters(adapters => adapters.notifications.setPermission('denied'));
  await app.openMenuEntry('Notifications');
  await app.waitForText('No reminders yet');
  await app.captureScreen('notifications-empty');
  await app.pressButton('See follow-ups');
  await app.waitForText('No follow-ups set');
  await app.captureScreen('follow-up-list-empty');
  await app.pressButton('Set follow-up');
  await app.captureScreen('contact-picker-empty');
  await app.closeSheet();
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.pressButton('Add a contact');
  await app.typeText('First name', 'Wilhelmina Alexandra');
  await app.typeText('Last name', 'Featherstonehaugh-Montgomery de la Cruz');
  await app.typeText('Phone 1', '+1 206 555 0171');
  await app.pressButton('Save');
  await app.waitForText('Follow-ups (0)');
  await app.captureScreen('dashboard-first-contact');
  await app.pressText('Add action');
  await app.pressButton('Save');
  await app.waitForText('Say what needs doing.');
  await app.captureScreen('action-editor-errors');
  await app.pressButton('Cancel');

  await app.openTab('Contacts');
  await app.pressButton(/^More for /);
  await app.pressButton('Contact details');
  await app.openTab('History');
  await app.waitForText('No history yet');
  await app.captureScreen('contact-history-empty');
  await app.pressButton('Call, text or email');
  await app.pressButton('Call (206) 555-0171');
  await app.waitForText('Called mobile');
  await app.controlAdapters(adapters => adapters.foreground.setInForeground(false));
  await app.controlAdapters(adapters => adapters.foreground.setInForeground(true));
  await app.waitForText('How did the call go?');
  await app.captureScreen('after-call-sheet');
  await app.pressText('Add note');
  await app.waitForText('New note');
  await app.captureScreen('note-editor-empty');
  await app.pressButton('Cancel');
  await app.openTab('Follow-ups');
  await app.waitForText('No follow-ups set');
  await app.captureScreen('contact-follow-ups-empty');
  await app.openTab('Notes');
  await app.waitForText('No notes yet');
  await app.captureScreen('contact-notes-empty');
  await app.openTab('Actions');
  await app.waitForText('No open actions');
}

export const scenes: Scene[] = [
  {name: 'notifications', run: showDashboard},
  {name: 'note-editor', run: showContactTabs},
  {name: 'contact-actions-empty', login: 'empty', run: showEmptyStates},
];
