import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {type Browser, chromium, type Page} from 'playwright-core';
import {findChromium} from '../scripts/prerequisites';
import {captureVariants, resetVariant, waitUntilIdle} from './capture';
import type {GetSceneAccount} from './sceneAccounts';
import {createSceneDriver} from './sceneDriver';
import type {Scene} from './types';

const START_TIMEOUT_MS = 60_000;
const ACTION_TIMEOUT_MS = 20_000;
const SCENE_HOUR = 10;

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
];

export interface RunOptions {
  previewUrl: string;
  outputDirectory: string;
  workerCount: number;
  getAccount: GetSceneAccount;
}

/** Returns a time zone in which it is now mid-morning, so that "today" looks alike in every run. */
function getSceneTimeZone(): string {
  const offsetHours = ((SCENE_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is inverted.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

async function playScene(page: Page, scene: Scene, options: RunOptions): Promise<void> {
  const account = await options.getAccount(scene);
  const driver = createSceneDriver(page, account, options.outputDirectory);
  await resetVariant(page);
  // Without these, React's development build skips its costly profiling of every render.
  await page.addInitScript('delete console.createTask; delete console.timeStamp;');
  await page.goto(`${options.previewUrl}/phone.html`, {timeout: START_TIMEOUT_MS});
  await page.waitForFunction(() => Boolean(window.previewPhone));
  if (scene.login !== 'signedOut') {
    await page.evaluate(email => window.previewPhone!.signIn(email), account.email);
  }
  if (scene.login !== 'signedOut' && scene.login !== 'noProfile') {
    await page
      .getByText('Synced', {exact: true})
      .first()
      .waitFor({state: 'attached', timeout: START_TIMEOUT_MS});
  }
  await waitUntilIdle(page);
  await scene.run(driver);
  await captureVariants(page, options.outputDirectory, scene.name);
}

/** Runs `scene` on a new install and returns its errors. */
async function runScene(browser: Browser, scene: Scene, options: RunOptions): Promise<string[]> {
  const page = await browser.newPage({reducedMotion: 'reduce', locale: 'en-US'});
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors = new Set<string>();
  page.on('pageerror', error => errors.add(`Uncaught ${error.stack}`));
  page.on('console', message => {
    const isExpected = scene.expectedErrors?.some(pattern => pattern.test(message.text()));
    if (message.type() === 'error' && !isExpected) {
      errors.add(`Console error: ${message.text()} (${message.location().url})`);
    }
  });

  try {
    await playScene(page, scene, options);
  } catch (error) {
    errors.add(String(error));
    await page.screenshot({path: path.join(options.outputDirectory, `${scene.name}.failed.png`)});
  }
  const sceneErrors = [...errors];
  await page.evaluate(async () => {
    await window.previewPhone?.disconnect();
    await window.previewPhone?.waitUntilIdle();
  });
  await page.close();
  return sceneErrors;
}

/** Replaces the contents of `outputDirectory`, and returns the number of scenes that failed. */
export async function runScenes(scenes: Scene[], options: RunOptions): Promise<number> {
  rmSync(options.outputDirectory, {recursive: true, force: true});
  mkdirSync(options.outputDirectory, {recursive: true});
  // Both the seed steps and Chromium read this variable.
  process.env.TZ = getSceneTimeZone();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_ARGUMENTS,
    handleSIGINT: false,
  });

  const sceneQueue = scenes.values();
  let failureCount = 0;
  async function runQueuedScenes(): Promise<void> {
    for (const scene of sceneQueue) {
      const errors = await runScene(browser, scene, options);
      failureCount += errors.length > 0 ? 1 : 0;
      console.log([`${errors.length > 0 ? 'FAIL' : 'ok  '} ${scene.name}`, ...errors].join('\n  '));
    }
  }

  try {
    await Promise.all(Array.from({length: options.workerCount}, runQueuedScenes));
  } finally {
    await browser.close();
  }
  return failureCount;
}
