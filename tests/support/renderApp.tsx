import { act, render } from '@testing-library/react-native';
import { router, usePathname, type Href } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { AppRoot } from '@/components/AppRoot';
import { startSimulatedApp, type SimulatedApp, type SimulatedAppOptions } from '@/dev/simulatedApp';

/** Long enough for any toast or transition. Running a looping animation for hours would be slow. */
const MAX_ANIMATION_MS = 10000;

export interface RenderAppOptions extends SimulatedAppOptions {
  /** Opened as a deep link. */
  route?: string;
}

export interface RenderedApp extends SimulatedApp {
  /** Runs `callback` inside React's `act`, then settles. For phone controls and dispatches. */
  act(callback: () => unknown): Promise<void>;
  /** Pushes `route` on top of the current screen. */
  navigate(route: Href): Promise<void>;
  getPathname(): string;
}

function PathnameObserver({ onRender }: { onRender: (pathname: string) => void }) {
  onRender(usePathname());
  return null;
}

/** Starts the simulated app in the foreground and renders its real routes. */
export async function renderApp({ route = '/', ...options }: RenderAppOptions = {}) {
  return renderStartedApp(await startSimulatedApp({ isForeground: true, ...options }), route);
}

/** Renders the real routes over an app that has been running with no screen open. */
export async function renderStartedApp(app: SimulatedApp, route = '/'): Promise<RenderedApp> {
  jest.useFakeTimers();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`beckon://${route}`);
  const routeContext = getMockContext('./app');

  app.phone.openApp();
  let renderedRuntime = app.runtime;
  let processCount = 1;
  let currentPathname = route;
  const createAppRoot = () => (
    <AppRoot key={processCount} runtime={renderedRuntime} routeContext={routeContext} />
  );
  let appRoot = createAppRoot();
  const createRoot = () => (
    <>
      {appRoot}
      <PathnameObserver onRender={(pathname) => (currentPathname = pathname)} />
    </>
  );
  const view = render(createRoot());

  async function runInAct<Result>(callback: () => Result | Promise<Result>, durationMs = 0) {
    let result!: Result;
    await act(async () => {
      result = await callback();
      await app.advanceTime(durationMs);
      jest.advanceTimersByTime(Math.min(durationMs, MAX_ANIMATION_MS));
    });
    if (app.runtime !== renderedRuntime) {
      renderedRuntime = app.runtime;
      processCount += 1;
      appRoot = createAppRoot();
      view.rerender(createRoot());
      await flushEvents();
    }
    return result;
  }

  async function advanceTime(durationMs: number) {
    await runInAct(() => undefined, durationMs);
  }

  async function flushEvents() {
    await advanceTime(0);
  }

  await flushEvents();
  return {
    phone: app.phone,
    get runtime() {
      return app.runtime;
    },
    getState: app.getState,
    advanceTime,
    flushEvents,
    postNotification: (fields) => runInAct(() => app.postNotification(fields)),
    restartProcess: () => runInAct(app.restartProcess),
    readLog: () => runInAct(app.readLog),
    async act(callback) {
      await runInAct(callback);
    },
    navigate: (href) => runInAct(() => router.push(href)),
    getPathname() {
      // The router does not notify subscribers of its initial route. React skips `appRoot`.
      view.rerender(createRoot());
      return currentPathname;
    },
  };
}
