import type { Locator, Page } from '@playwright/test';

import type { FakeServices } from '../dev/fakes/createFakeServices';
import type { Settings } from '../src/domain/settings';
import type { Stores } from '../src/store/createStores';

const SYSTEM_BAR_INSETS = { top: 28, bottom: 12 };
const TAB_NAMES = ['Boost', 'Equalizer', 'Library', 'Player', 'Settings'] as const;
const TRANSITION_TIMEOUT_MS = 700;

interface LaunchOptions {
  settings?: Partial<Settings>;
  /** Android's font size setting, as a multiple of the default. */
  fontScale?: number;
  /** Runs in the page before the app starts, so it cannot use variables of the test. */
  configureServices?: (services: FakeServices) => void;
}

/** Drives the browser preview. */
export class PreviewApp {
  constructor(private readonly page: Page) {}

  /** Opens the app as installed. */
  async launchFirstRun({ configureServices, fontScale }: LaunchOptions = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
    await this.page.addInitScript(`window.configureServices = ${configureServices}`);
    await this.page.goto(fontScale ? `/?fontScale=${fontScale}` : '/');
  }

  /** Opens the app past its first run. */
  async launchApp(options: LaunchOptions = {}) {
    await this.launchFirstRun(options);
    await this.waitForStores();
    const settings = { warningAccepted: true, onboardingCompleted: true, ...options.settings };
    await this.runScript(
      ({ stores }, changes) => stores.settings.getState().updateSettings(changes),
      settings,
    );
    await this.page.getByTestId('tabs').waitFor();
  }

  async restartApp() {
    await this.page.reload();
    await this.waitForStores();
  }

  /** Runs `script` in the page. It cannot use variables of the test other than `argument`. */
  runScript<Result, Argument>(
    script: (app: { services: FakeServices; stores: Stores }, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Result> {
    return this.page.evaluate(`(${script})(window.ampdeck, ${JSON.stringify(argument)})`);
  }

  /** Queues the whole library and plays from the track whose title starts with `title`. */
  async playTrack(title: string, positionMs = 0) {
    await this.page.waitForFunction('window.ampdeck.stores.scan.getState().status === "idle"');
    await this.runScript(
      ({ stores }, target) => {
        const tracks = stores.library.getState().getAllTracks();
        const startIndex = tracks.findIndex((track) => track.title.startsWith(target.title));
        stores.playback.getState().playTracks(
          tracks.map((track) => track.id),
          { startIndex },
        );
        stores.playback.getState().seek(target.positionMs);
      },
      { title, positionMs },
    );
  }

  /** Selects a bottom tab by its index, so it works in every language. */
  async openTab(name: (typeof TAB_NAMES)[number]) {
    await this.page.getByTestId('tabs').getByRole('tab').nth(TAB_NAMES.indexOf(name)).click();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Waits for the autofocus, because focusing the field earlier scrolls the opening sheet. */
  async fillSheetField(text: string) {
    await this.page.getByRole('dialog').locator('input:focus').fill(text);
  }

  /** Presses the button that opens the file picker, and picks the file at `path`. */
  async pickFile(buttonName: string, path: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton(buttonName).click();
    await (await fileChooser).setFiles(path);
  }

  /** Drags with the mouse from the center of `target` by `deltaX` and `deltaY` pixels. */
  async dragBy(target: Locator, deltaX: number, deltaY: number) {
    await target.hover();
    const box = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width / 2 + deltaX, box.y + box.height / 2 + deltaY, {
      steps: 20,
    });
    await this.page.mouse.up();
  }

  async saveScreenshot(name: string) {
    await this.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await this.page.screenshot({ path: `screenshots/${name}.png` });
  }

  private async waitForStores() {
    await this.page.waitForFunction('window.ampdeck?.stores !== undefined');
  }
}
