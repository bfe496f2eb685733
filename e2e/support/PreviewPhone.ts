import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { FamilyOptions } from '../../dev/demo/seedFamily';
import type { FakePhoneInputs, FakePhoneState } from '../../dev/fakes/fakePhone';
import type { PreviewConfig } from '../../dev/preview/previewConfig';
import { PHONE_KEY, PREVIEW_CONFIG_KEY } from '../../dev/preview/previewKeys';
import type { Preview } from '../../dev/preview/startPreview';
import { getFeedReadingsUrl } from '../../dev/source/demoCredentials';
import type { Scenario } from '../../dev/source/scenarios';

declare const emberwatchPreview: Preview;

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface LaunchOptions {
  /** Overrides for the seeded family. Null launches a fresh install. */
  family?: Partial<FamilyOptions> | null;
  phone?: Partial<FakePhoneInputs>;
  /** Null simulates a build without a backend. */
  backendUrl?: string | null;
  path?: string;
}

/** Returns the clock offset that makes the local time 21:42 today. */
function getBedtimeOffsetMs(): number {
  return new Date().setHours(21, 42, 0, 0) - Date.now();
}

/** Drives the preview in one browser context, as one phone with its own glucose feed. */
export class PreviewPhone {
  /** Uncaught exceptions and console errors. */
  readonly errors: string[] = [];
  private readonly feedId = randomUUID();

  constructor(
    readonly page: Page,
    private readonly addresses: Omit<PreviewConfig, 'feedId'>,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.errors.push(message.text());
    });
  }

  get sourceUrl(): string {
    return getFeedReadingsUrl(this.addresses.sourceOrigin, this.feedId);
  }

  async launchApp({
    family = {},
    phone = {},
    backendUrl = this.addresses.backendUrl,
    path = '/',
  }: LaunchOptions = {}): Promise<void> {
    const config: PreviewConfig = { ...this.addresses, feedId: this.feedId, backendUrl };
    const initialItems = {
      [PREVIEW_CONFIG_KEY]: config,
      [PHONE_KEY]: { clockOffsetMs: getBedtimeOffsetMs(), ...phone },
    };
    await this.page.addInitScript((items) => {
      for (const [key, value] of Object.entries(items)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
      }
    }, initialItems);
    // Disconnects hot reloading, so that saving a file cannot restart the app during a test.
    await this.page.routeWebSocket(/\/(hot|message)/, () => undefined);
    const cdpSession = await this.page.context().newCDPSession(this.page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await this.relaunchApp(path);
    if (family === null) {
      await this.page.evaluate(() => emberwatchPreview.updateFeed('steady'));
      return;
    }
    await this.page.evaluate((options) => emberwatchPreview.loadFamily(options), family);
    await this.relaunchApp(path);
  }

  /** Loads the app again with its stored data. */
  async relaunchApp(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => Boolean(document.querySelector('#root > *')));
    await expect(this.page.getByRole('progressbar', { name: 'Opening Emberwatch' })).toBeHidden();
  }

  setScenario(scenario: Scenario): Promise<void> {
    return this.page.evaluate((name) => emberwatchPreview.setScenario(name), scenario);
  }

  advanceClock(durationMs: number): Promise<void> {
    return this.page.evaluate((value) => emberwatchPreview.advanceClock(value), durationMs);
  }

  suspendApp(durationMs: number): Promise<void> {
    return this.page.evaluate((value) => emberwatchPreview.suspendApp(value), durationMs);
  }

  /** Starts a night without the checklist. */
  async startNight(): Promise<void> {
    await this.page.evaluate(() => emberwatchPreview.runtime.monitor.startNight([]));
  }

  setState(inputs: Partial<FakePhoneInputs>): Promise<void> {
    return this.page.evaluate((values) => emberwatchPreview.phone.setState(values), inputs);
  }

  getState(): Promise<FakePhoneState> {
    return this.page.evaluate(() => emberwatchPreview.phone.getState());
  }

  isNightTheme(): Promise<boolean> {
    return this.page.evaluate(
      () => emberwatchPreview.runtime.stores.monitor.getState().mode !== 'off',
    );
  }

  /** Presses the topmost button whose accessible name is, or matches, `name`. */
  pressButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).last().click();
  }
}
