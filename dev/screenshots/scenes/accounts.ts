import {SIGN_IN_APP_URL, type VcardRun} from '@pitchfolio/domain';
import {writeServerDocument} from '../../seed/runner/accounts';
import type {Scene, SceneDriver} from '../types';

const REFUSED_REQUEST_PATTERN = /status of 400/;

function openExpiredLink(app: SceneDriver, email: string): Promise<void> {
  const url = `${SIGN_IN_APP_URL}?${new URLSearchParams({email, purpose: 'signIn', token: 'expired'})}`;
  return app.controlAdapters((adapters, link) => adapters.incomingLinks.openUrl(link), url);
}

/** A real run of the seeded contacts ends too soon for a picture of its progress. */
async function storeUnfinishedVcardRun(app: SceneDriver): Promise<void> {
  const now = Date.now();
  const vcardRun: VcardRun = {
    id: 'unfinished-run',
    contactCount: 1250,
    attemptedCount: 450,
    sentCount: 428,
    undeliveredCount: 2,
    skippedCount: 35,
    lastContactId: null,
    isFinished: false,
    updatedAt: now,
  };
  await writeServerDocument('users', app.account.userId, {vcardRun, lastVcardRunAt: now});
}

export const scenes: Scene[] = [
  {
    name: 'sign-in-link-expired',
    login: 'signedOut',
    expectedErrors: [REFUSED_REQUEST_PATTERN],
    async run(app: SceneDriver): Promise<void> {
      await app.waitForText('Forgot password?');
      await app.captureScreen('sign-in');
      await app.typeText('Email address', app.account.email);
      await app.typeText('Password', 'a wrong password');
      await app.pressButton('Sign in');
      await app.waitForText(/password is wrong/);
      await app.captureScreen('sign-in-error');

      await app.pressButton('Forgot password?');
      await app.captureScreen('sign-in-forgot-password');
      await app.pressButton('Send code');
      await app.waitForText('Choose a new password');
      await app.captureScreen('sign-in-new-password');

      await app.pressButton('Back to sign in');
      await app.pressRole('radio', 'Email me a link');
      await app.captureScreen('sign-in-by-link');
      await app.pressButton('Send link');
      await app.waitForText('Check your email');
      await app.captureScreen('sign-in-code');
      await openExpiredLink(app, app.account.email);
      await app.waitForText(/link has expired/);
    },
  },
  {
    name: 'vcard-incomplete',
    login: 'signedOut',
    async run(app: SceneDriver): Promise<void> {
      await app.pressButton('Create an account');
      await app.typeText('Email address', `new.${app.account.email}`);
      await app.pressButton('Create account');
      await app.captureScreen('sign-up');
      await app.typeText('Password', 'a long password');
      await app.pressButton('Create account');

      await app.typeText('Full name', 'Sam Ito');
      await app.captureScreen('profile-setup');
      await app.pressButton(/^Region/);
      await app.captureScreen('profile-region');
      await app.typeText('Search regions', 'zz');
      await app.captureScreen('profile-region-no-match');
      await app.pressButton('Clear search');
      await app.pressRole('radio', /United States/);
      await app.pressButton('Continue');
      await app.openMenuEntry('Share vCard');
      await app.waitForText('Complete profile');
    },
  },
  {
    name: 'vcard-sent',
    isIsolated: true,
    async run(app: SceneDriver): Promise<void> {
      await app.openMenuEntry('Share vCard');
      await app.captureScreen('vcard');
      await app.pressButton('Share vCard');
      await app.pressButton('Leave people out');
      await app.pressRole('checkbox', /@/);
      await app.captureScreen('vcard-recipients');
      await app.typeText('Search recipients', 'zzz');
      await app.waitForText('No recipient found');
      await app.captureScreen('vcard-recipients-no-match');
      await app.pressButton(/^Done/);
      await app.captureScreen('vcard-review');
      await app.pressButton(/^Send to/);
      await app.waitForText('Last send');
    },
  },
  {
    name: 'sign-out-unsynced',
    login: 'empty',
    expectedErrors: [REFUSED_REQUEST_PATTERN],
    async run(app: SceneDriver): Promise<void> {
      await openExpiredLink(app, 'jo.park@northfield.example');
      await app.captureScreen('sign-in-link-other-account');
      await app.pressButton('Stay signed in');
      await openExpiredLink(app, app.account.email);
      await app.waitForText(/link has expired/);
      await app.captureScreen('sign-in-link-failed');
      await app.pressButton('Cancel');

      await app.openMenuEntry('Share vCard');
      await app.pressButton('Share vCard');
      await app.captureScreen('vcard-review-empty');
      await app.pressButton('Back');
      await storeUnfinishedVcardRun(app);
      await app.waitForText('Sending your vCard');
      await app.captureScreen('vcard-progress');
      await app.pressButton('Back');

      await app.openMenuEntry('Settings');
      await app.captureScreen('settings');
      await app.pressButton('Delete account');
      await app.captureScreen('settings-delete-account');
      await app.pressButton('Back');

      await app.page.evaluate(() => window.previewPhone!.firebase.auth.signOut());
      await app.pressButton('Sign in again');
      await app.captureScreen('sign-in-again');
      await app.closeSheet();

      await app.controlAdapters(adapters => adapters.network.setOnline(false));
      await app.pressButton(/^My profile/);
      await app.pressButton('Add phone');
      await app.typeText('Phone 2', '020 7946 0958');
      await app.typeText('Job title', 'Sales Director');
      await app.captureScreen('profile');
      await app.pressButton('Save');
      await app.pressButton('Sign out');
      await app.waitForText(/not synced to your account/);
    },
  },
];
