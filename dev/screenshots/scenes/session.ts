import type {Scene, SceneDriver} from '../types';

async function showSyncStatus(app: SceneDriver): Promise<void> {
  await app.controlAdapters(({network}) => network.setOnline(false));
  await app.pressButton(/^Sync status: Offline/);
  await app.captureScreen('sync-status-offline');
  await app.closeSheet();
  await app.controlAdapters(({network}) => network.setOnline(true));
  await app.waitForText('Synced');
}

async function showOpenFailure(app: SceneDriver): Promise<void> {
  await app.openMenuEntry('Sign out');
  await app.pressButton('Sign out');
  await app.waitForText('Sign in');
  // The next openDatabase call stays pending, and rejects when the network state changes.
  await app.controlAdapters(({network, sqlite}) => {
    const {openDatabase} = sqlite;
    sqlite.openDatabase = async () => {
      sqlite.openDatabase = openDatabase;
      await new Promise(resolve => network.subscribe(resolve));
      throw new Error('The disk is full');
    };
  });
  await app.page.evaluate(email => window.previewPhone!.signIn(email), app.account.email);
  await app.captureScreen('session-launch');
  await app.controlAdapters(({network}) => network.setOnline(false));
  await app.waitForText("We couldn't open your data");
  await app.captureScreen('session-open-failure');
}

async function showRestore(app: SceneDriver): Promise<void> {
  await app.pressButton('Try again');
  await app.waitForText('Waiting for a connection');
  await app.captureScreen('session-restore-offline');
  // Leaving the history query unanswered keeps the download's progress shown.
  await app.page.route(/:runQuery/, async route => {
    if (!route.request().postData()?.includes('"history"')) {
      await route.continue();
    }
  });
  await app.controlAdapters(({network}) => network.setOnline(true));
  await app.waitForText('Continue while it downloads');
}

export const scenes: Scene[] = [
  {
    name: 'session-restore',
    expectedErrors: [/^Session transition failed/],
    async run(app: SceneDriver): Promise<void> {
      await showSyncStatus(app);
      await showOpenFailure(app);
      await showRestore(app);
    },
  },
];
