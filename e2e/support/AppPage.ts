import type { Locator, Page } from '@playwright/test';

import type { Translate } from '@/i18n/translate';

import type { DatasetServer } from './datasetServer';
import { waitUntilIdle } from './idle';

const UPDATE_TIMEOUT_MS = 120_000;

export function matchPrefix(prefix: string): RegExp {
  return new RegExp(`^${prefix.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
}

/** The user's actions on the preview. A string `name` matches an accessible name exactly. */
export class AppPage {
  constructor(
    private readonly page: Page,
    private readonly t: Translate,
  ) {}

  /** Starts the app. With a `server`, also waits until the app has applied its releases. */
  async open(server?: DatasetServer, query: Record<string, string> = {}): Promise<void> {
    const parameters = new URLSearchParams(query);
    if (server) parameters.set('datasetBaseUrl', server.url);
    await this.page.goto(`/?${parameters}`);
    await this.page.getByRole('tablist').waitFor();
    if (server) {
      // The updater writes this record after it has activated the releases.
      await this.page.waitForFunction(() => localStorage.getItem('release/lastCheckedAt'), null, {
        polling: 200,
        timeout: UPDATE_TIMEOUT_MS,
      });
      await waitUntilIdle(this.page);
    }
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressRadio(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).first().click();
  }

  async openTab(tab: 'plan' | 'routes' | 'saved' | 'settings'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${tab}`) }).click();
  }

  async expandSheet(): Promise<void> {
    // The sheet ignores a command until it has been laid out.
    await waitUntilIdle(this.page);
    await this.pressButton(this.t('common.expandSheet'));
    await this.getButton(this.t('common.collapseSheet')).waitFor();
  }

  /** Opens Place search for a Plan field. */
  async openPlaceSearch(field: 'from' | 'to'): Promise<void> {
    await this.pressButton(matchPrefix(`${this.t(`plan.field.${field}`)}:`));
  }

  async pickPlace(field: 'from' | 'to', placeName: string): Promise<void> {
    await this.openPlaceSearch(field);
    await this.selectMatch(placeName);
  }

  /** Saves `placeName` as `label` on the Saved tab, and stays there. */
  async savePlace(placeName: string, label: string): Promise<void> {
    await this.openTab('saved');
    await this.pressButton(this.t('saved.addPlace'));
    await this.selectMatch(placeName);
    await this.page.getByRole('textbox', { name: this.t('saved.label'), exact: true }).fill(label);
    await this.pressButton(this.t('saved.save'));
  }

  /** Types `placeName` into the open Place search and presses its match. */
  async selectMatch(placeName: string): Promise<void> {
    await this.page.getByPlaceholder(/.+/).filter({ visible: true }).fill(placeName);
    await this.pressButton(matchPrefix(`${placeName},`));
  }

  /** Goes from Plan to Results. */
  async searchTrip(fromName: string, toName: string): Promise<void> {
    await this.pickPlace('from', fromName);
    await this.pickPlace('to', toName);
    await this.pressButton(this.t('plan.search'));
    await this.getButton(this.t('results.options.title')).waitFor();
  }

  /** Goes from Plan to the recommended option's Trip detail. */
  async openTrip(fromName: string, toName: string): Promise<void> {
    await this.searchTrip(fromName, toName);
    await this.pressButton(matchPrefix(this.t('results.recommended')));
    await this.getButton(this.t('trip.startGuidance')).waitFor();
  }

  /** Goes from Trip detail to Guidance, and dismisses the first trip's hint. */
  async startGuidance(): Promise<void> {
    await this.pressButton(this.t('trip.startGuidance'));
    await this.pressButton(this.t('guidance.foregroundHint.dismiss'));
  }
}
