import { expect } from '@playwright/test';

import { DIAL_SIZE, RINGS } from '@/lib/constants/dial';
import { getPoint } from '@/utils/dial/polar';

import { parseTime } from '../../support/builders';

const LONG_PRESS_MS = 600;
const FLING_TIMEOUT_MS = 150;
const SWIPE_STEP_COUNT = 8;
const DRAG_STEP_MIN = 15;
const PAUSE_LEAD_MS = 5000;

// Longer than the delay before an unfolded group scrolls into view.
const SCROLL_SETTLE_MS = 300;

/** Drives the app by touch. */
export class AppPage {
  constructor(page) {
    this.page = page;
    this.dial = page.getByTestId('dial');
    this.center = page.getByTestId('dial-center');
  }

  /** The default time is a Thursday. */
  async openApp(query = '?data=empty', time = '2027-01-07T06:00:00Z') {
    if (time) await this.page.clock.install({ time: new Date(time) });
    await this.page.goto(`${process.env.E2E_BASE_URL}/${query}`);
    await this.waitUntilReady();
  }

  async reloadApp() {
    await this.page.reload();
    await this.waitUntilReady();
  }

  async waitUntilReady() {
    await this.page.waitForFunction(() => globalThis.standIns?.widgets.snapshot);
  }

  /** Calls a stand-in's method, such as `billing.setMode`. */
  callStandIn(methodPath, argument?) {
    return this.page.evaluate(
      ([[name, method], value]) => globalThis.standIns[name][method](value),
      [methodPath.split('.'), argument]
    );
  }

  setWritesFailing(shouldFail) {
    return this.page.evaluate(
      (value) => (globalThis.standIns.keyValueStore.shouldFailWrites = value),
      shouldFail
    );
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getField(label) {
    return this.page.getByRole('dialog').getByLabel(label, { exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).last();
  }

  async waitForStablePosition(control) {
    let previousY;
    let { y } = await control.boundingBox();
    while (y !== previousY) {
      previousY = y;
      await this.page.waitForTimeout(SCROLL_SETTLE_MS);
      ({ y } = await control.boundingBox());
    }
  }

  /** Waits for the control to stop moving, so that a tap starts and ends on it. */
  async tapControl(name, role = 'button') {
    const control = this.getControl(name, role);
    const isInFold = await control.evaluate(async (element) => {
      const animations = document
        .getAnimations()
        .filter(({ effect }) => effect.target.contains(element));
      await Promise.allSettled(animations.map(({ finished }) => finished));
      return element.closest('[data-testid=fold]') !== null;
    });
    if (isInFold) await this.waitForStablePosition(control);
    await control.tap();
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  async waitForSheetsToClose() {
    await expect(this.page.locator('[role=dialog]')).toHaveCount(0);
  }

  async waitForAnimations() {
    await this.page.waitForFunction(() =>
      [...document.querySelectorAll('[data-testid=fold]')].every(
        (fold) => getComputedStyle(fold).opacity === '1'
      )
    );
    await this.page.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          ({ effect, playState }) =>
            playState === 'finished' || effect.getTiming().iterations === Infinity
        )
    );
  }

  async submitSheet(buttonName = 'Save') {
    await this.tapControl(buttonName);
    await this.waitForSheetsToClose();
  }

  /** Adds one item for each line, through quick entry. */
  async addItems(...lines) {
    for (const line of lines) {
      await this.tapControl('Add');
      await this.fillFields({ Title: line });
      await this.submitSheet();
    }
  }

  async addWeekdayRoutine(title, start) {
    await this.tapControl('Routines');
    await this.tapControl('Create');
    await this.fillFields({ Title: title, Start: start });
    for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
      await this.tapControl(weekday, 'checkbox');
    await this.tapControl('Save');
    await expect(this.getControl('Routines', 'dialog')).toBeVisible();
    await this.submitSheet('Close');
  }

  async selectWeekday(weekday) {
    await this.tapControl(new RegExp(`^${weekday.slice(0, 3)}`), 'tab');
  }

  async expectItems(expectedNames) {
    const readNames = () =>
      this.dial
        .locator('button[aria-label]')
        .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
    await expect.poll(readNames).toEqual(expectedNames);
  }

  /** Waits until a touch at the last touch's point no longer counts as a double tap. */
  async waitForTouchShield() {
    await this.page.waitForFunction(() => !document.querySelector('[data-testid=touch-shield]'));
  }

  /** Returns the center of `locator` once it is stable and can be tapped. */
  async getTapPoint(locator) {
    await locator.hover({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Stops the page's clock for `runSteps`, so that the machine's load cannot stretch their timing. */
  async runWithPausedClock(runSteps) {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
    await runSteps();
    await this.page.clock.resume();
  }

  async doubleTap(locator, intervalMs = 150) {
    const { x, y } = await this.getTapPoint(locator);
    await this.runWithPausedClock(async () => {
      await this.page.touchscreen.tap(x, y);
      await this.page.clock.runFor(intervalMs);
      await this.page.waitForTimeout(intervalMs);
      await this.page.touchscreen.tap(x, y);
    });
    await this.waitForTouchShield();
  }

  async getDialPoint(minuteOfDay, ringIndex = 0) {
    await this.waitForTouchShield();
    const box = await this.dial.boundingBox();
    const { x, y } = getPoint(minuteOfDay, (RINGS[ringIndex].radius * box.width) / DIAL_SIZE);
    return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
  }

  async tapDial(time, ringIndex = 0) {
    const { x, y } = await this.getDialPoint(parseTime(time), ringIndex);
    await this.page.touchscreen.tap(x, y);
  }

  async sendTouch(type, point?) {
    this.session ??= await this.page.context().newCDPSession(this.page);
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : []
    });
  }

  async swipeOver(locator, deltaX, deltaY) {
    const { x, y } = await this.getTapPoint(locator);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      const progress = step / SWIPE_STEP_COUNT;
      await this.sendTouch(step === 0 ? 'touchStart' : 'touchMove', {
        x: x + deltaX * progress,
        y: y + deltaY * progress
      });
    }

    await this.releaseTouch();
  }

  // Chromium ignores the tap that follows a fling, so the touch pauses before it ends.
  async releaseTouch() {
    await this.page.waitForTimeout(FLING_TIMEOUT_MS);
    await this.sendTouch('touchEnd');
  }

  /** Long-presses the dial at `time` and moves `travelMin` along the ring, without releasing. */
  async holdAndMove(time, travelMin) {
    await this.sendTouch('touchStart', await this.getDialPoint(parseTime(time)));
    await this.page.waitForTimeout(LONG_PRESS_MS);
    for (
      let offsetMin = DRAG_STEP_MIN;
      offsetMin <= Math.abs(travelMin);
      offsetMin += DRAG_STEP_MIN
    ) {
      await this.sendTouch(
        'touchMove',
        await this.getDialPoint(parseTime(time) + Math.sign(travelMin) * offsetMin)
      );
    }
  }

  async dragDial(time, travelMin) {
    await this.holdAndMove(time, travelMin);
    await this.releaseTouch();
  }

  async downloadFile(buttonName) {
    const downloadEvent = this.page.waitForEvent('download');
    await this.tapControl(buttonName);
    return (await downloadEvent).path();
  }
}
