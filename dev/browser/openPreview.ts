import type { Browser, Frame, Page, ViewportSize } from 'playwright-core';
import type { NotificationFields } from '@/dev/phone/notification';
import type { PreviewApp, PreviewSetup, PreviewWindow } from '@/dev/preview/previewWindow';
import type { SimulatedAppOptions } from '@/dev/simulatedApp';

const LOAD_TIMEOUT_MS = 180000;
const START_TIMEOUT_MS = 45000;
const ACTION_TIMEOUT_MS = 15000;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const WORKBENCH_VIEWPORT = { width: 1440, height: 920 };

export interface PreviewOptions {
  route?: string;
  options?: SimulatedAppOptions;
  isClockRunning?: boolean;
  /** Shows the phone in its frame beside the simulator panel. */
  hasPanel?: boolean;
  viewport?: ViewportSize;
  colorScheme?: 'light' | 'dark';
}

export interface Preview {
  page: Page;
  /** Uncaught exceptions and `console.error` messages. */
  errors: string[];
  /** The frame that shows the app: the page's main frame, unless the panel is shown. */
  getScreen(): Frame;
  /** Runs `callback` in the page, then settles. It can use only its parameters. */
  evaluate<Result, Argument = undefined>(
    callback: (app: PreviewApp, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>>;
  advanceTime(durationMs: number): Promise<void>;
  postNotification(fields: NotificationFields): Promise<string>;
  /** Reloads the page, which starts a new process on the same phone. */
  reload(): Promise<void>;
  close(): Promise<void>;
}

function installSetup(setup: PreviewSetup): void {
  (window as PreviewWindow).previewSetup = setup;
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}

export async function openPreview(
  browser: Browser,
  baseUrl: string,
  previewOptions: PreviewOptions = {},
): Promise<Preview> {
  const { route = '/', options = {}, isClockRunning = true, hasPanel = false } = previewOptions;
  const page = await browser.newPage({
    viewport: previewOptions.viewport ?? (hasPanel ? WORKBENCH_VIEWPORT : PHONE_VIEWPORT),
    colorScheme: previewOptions.colorScheme,
    locale: 'en-GB',
  });
  const errors = collectErrors(page);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // Against a development server, an edit would otherwise refresh the page in the middle of a run.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.addInitScript(installSetup, { options, isClockRunning });

  function getScreen(): Frame {
    return page.mainFrame().childFrames()[0] ?? page.mainFrame();
  }

  async function waitUntilStarted(): Promise<void> {
    if (hasPanel) await page.locator('iframe').waitFor();
    try {
      await getScreen().waitForFunction(
        () => (window as PreviewWindow).previewApp?.phone.isSplashScreenVisible() === false,
        undefined,
        { timeout: START_TIMEOUT_MS },
      );
    } catch (cause) {
      throw new Error(`The app did not start at ${route}:\n${errors.join('\n')}`, { cause });
    }
  }

  async function evaluate<Result, Argument>(
    callback: (app: PreviewApp, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    return getScreen().evaluate<Awaited<Result>>(`(async () => {
      const result = await (${callback})(window.previewApp, ${JSON.stringify(argument)});
      await window.previewApp.flushEvents();
      return result;
    })()`);
  }

  await page.goto(new URL(route, baseUrl).href);
  await waitUntilStarted();

  return {
    page,
    errors,
    getScreen,
    evaluate,
    advanceTime: (durationMs) => evaluate((app, ms: number) => app.advanceTime(ms), durationMs),
    postNotification: (fields) =>
      evaluate((app, post: NotificationFields) => app.postNotification(post), fields),
    async reload() {
      await evaluate((app) => app.saveState());
      await page.reload();
      await waitUntilStarted();
    },
    close: () => page.close(),
  };
}
