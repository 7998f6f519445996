import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { PORTS } from '@/dev/emulators';
import type { Credentials } from '@/domain/credentials';

const BACKEND_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions].map(String);

/** Operates the app inside the preview. `t` translates into the browser's language. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  /** The preview's controls, outside the app. */
  get controls(): Locator {
    return this.page.getByRole('complementary', { name: 'Preview controls' });
  }

  /** The open sheet. */
  get sheet(): Locator {
    return this.page.getByRole('dialog');
  }

  /** Screens under the current one stay mounted, so this skips hidden matches. */
  getText(text: string | RegExp): Locator {
    return this.page.locator('body').getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.locator('body').getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async submitSignIn({ email, password }: Credentials): Promise<void> {
    await this.getField(this.t('account.email')).fill(email);
    await this.getField(this.t('account.password')).fill(password);
    await this.getButton(this.t('account.signIn')).click();
  }

  /** Launches the app and signs in. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.page.goto('/sign-in');
    await this.submitSignIn(credentials);
    await expect(this.page).not.toHaveURL(/sign-in/);
  }

  /**
   * Restarts the app on the screen at `path`. The browser's address follows the screen
   * asynchronously, and an early reload would open the previous screen.
   */
  async restartAt(path: string | RegExp): Promise<void> {
    await expect(this.page).toHaveURL(path);
    await this.page.reload();
  }

  /** Airplane mode stays as it is across a reload. */
  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.controls.getByLabel('Airplane mode').setChecked(isOn);
  }

  /** From now on the backend never answers, or fails, while the phone reports a connection. */
  async breakBackend(fault: 'hang' | 'fail'): Promise<void> {
    await this.page.route(
      (url) => BACKEND_PORTS.includes(url.port),
      (route) => (fault === 'fail' ? route.abort() : undefined),
    );
  }

  async repairBackend(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}
