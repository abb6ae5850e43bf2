import { expect, type Page } from '@playwright/test';
import type { Duration } from 'date-fns';

import type { DevServer } from '../../dev/server/devServer';
import { TEST_PASSWORD } from '../../dev/server/testAccounts';
import { setPreviewControls } from './previewPage';
import { checkScreen } from './screenChecks';
import { createUser } from './testServer';

/** Operates the app as a user does. Screens below the top one stay mounted, so only visible elements match. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly server: DevServer,
    private readonly previewUrl: string,
  ) {}

  getByRole(role: Parameters<Page['getByRole']>[0], name?: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getByText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async launch() {
    await this.page.goto(`${this.previewUrl}/?api=${this.server.url}`);
  }

  async pressButton(name: string | RegExp) {
    await this.getByRole('button', name).click();
  }

  async fillField(label: string | RegExp, text: string) {
    await this.getByRole('textbox', label).fill(text);
  }

  async openTab(name: string) {
    await this.getByRole('tab', name).click();
  }

  async acceptDisclaimer() {
    await this.getByRole('checkbox', /^I understand/).click();
    await this.pressButton('Continue');
  }

  async signIn(email: string, password = TEST_PASSWORD) {
    await this.launch();
    await this.acceptDisclaimer();
    await this.pressButton('I already have an account');
    await this.fillField('E-mail address', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
  }

  /** Creates a user (see `createUser`), signs in and waits for Today's goals. */
  async signInAsNewUser(options = {}) {
    const user = await createUser(this.server, options);
    await this.signIn(user.email);
    await expect(this.getByRole('checkbox', /goal done$/)).toHaveCount(3);
    return user;
  }

  /** Airplane mode. It stays on across `page.reload()`. */
  async setOffline(isOffline: boolean) {
    await this.setPreviewControls({ isOffline });
  }

  setPreviewControls(changes: object) {
    return setPreviewControls(this.page, changes);
  }

  async setClock(time: Date) {
    this.server.clock.setTime(time);
    await this.adoptServerClock();
  }

  async advanceClock(duration: Duration) {
    this.server.clock.advanceBy(duration);
    await this.adoptServerClock();
  }

  checkScreen(name: string) {
    return checkScreen(this.page, name);
  }

  private async adoptServerClock() {
    await this.page.evaluate(async () => {
      const controlsStored = new Promise(resolve =>
        window.addEventListener('storage', resolve, { once: true }),
      );
      window.dispatchEvent(new Event('reloadControls'));
      await controlsStored;
    });
  }
}
