import type {Locator, Page} from 'playwright-core';
import type {SeededAccount} from '../seed/runner/accounts';
import {captureVariants, resetVariant, waitUntilIdle} from './capture';
import type {Role, SceneDriver, TextMatcher} from './types';

const LONG_PRESS_DURATION_MS = 800;
const SWIPE = {startX: 330, endX: 40, stepCount: 10};

export function createSceneDriver(
  page: Page,
  account: SeededAccount,
  outputDirectory: string,
): SceneDriver {
  function getFirstReachable(locator: Locator): Locator {
    return locator.and(page.locator(':not([aria-hidden="true"] *):visible')).first();
  }

  function getByText(text: TextMatcher): Locator {
    return getFirstReachable(page.getByText(text, {exact: true}));
  }

  function getByRole(role: Role, name: TextMatcher): Locator {
    return page.getByRole(role, {name, exact: true}).first();
  }

  return {
    page,
    account,
    getByText,
    getByRole,
    openTab: name => getByRole('tab', name).click(),
    async openMenuEntry(name) {
      await getByRole('button', 'Open menu').click();
      await page.getByRole('menuitem', {name}).first().click();
    },
    pressButton: name => getByRole('button', name).click(),
    pressRole: (role, name) => getByRole(role, name).click(),
    pressText: text => getByText(text).click(),
    longPressText: text => getByText(text).click({delay: LONG_PRESS_DURATION_MS}),
    async swipeLeft(text) {
      await getByText(text).hover();
      const {y} = (await getByText(text).boundingBox())!;
      await page.mouse.move(SWIPE.startX, y);
      await page.mouse.down();
      await page.mouse.move(SWIPE.endX, y, {steps: SWIPE.stepCount});
      await page.mouse.up();
    },
    closeSheet: () => getByRole('button', 'Close').click({position: {x: 5, y: 5}}),
    typeText: (label, text) =>
      getFirstReachable(
        page.getByLabel(label, {exact: true}).and(page.locator('input, textarea')),
      ).fill(text),
    waitForText: text => getByText(text).waitFor(),
    scrollToText: text =>
      getByText(text).evaluate(element => element.scrollIntoView({block: 'center'})),
    async controlAdapters(control, argument) {
      const adapters = await page.evaluateHandle(() => window.previewPhone!.adapters);
      await adapters.evaluate(control as (adapters: unknown) => unknown, argument);
    },
    async captureScreen(name) {
      await captureVariants(page, outputDirectory, name);
      await resetVariant(page);
      await waitUntilIdle(page);
    },
  };
}
