import Ionicons from '@expo/vector-icons/Ionicons';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/AppRoot';
import { DialogProvider } from '@/components/ui/DialogProvider';
import { ToastHost } from '@/components/ui/Toast';
import { startSimulatedApp, type SimulatedAppOptions } from '@/dev/simulatedApp';

/** Renders one component over a simulated app, without the routes. */
export async function renderComponent(element: ReactElement, options: SimulatedAppOptions = {}) {
  const app = await startSimulatedApp({ isForeground: true, ...options });
  await Ionicons.loadFont();
  jest.useFakeTimers();
  render(element, {
    wrapper: ({ children }) => (
      <AppProviders runtime={app.runtime}>
        <DialogProvider>{children}</DialogProvider>
        <ToastHost />
      </AppProviders>
    ),
  });
  await act(app.flushEvents);
  return app;
}
