import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Runtime } from '@/services/createRuntime';
import { StoreProvider } from './ui/StoreProvider';
import { ThemeProvider } from './ui/ThemeProvider';
import { TimeFormatProvider } from './ui/TimeFormatProvider';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider>
        <I18nextProvider i18n={runtime.i18n}>
          <TimeFormatProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </TimeFormatProvider>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

interface AppRootProps {
  runtime: Runtime;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ runtime, routeContext }: AppRootProps): ReactNode {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
