import type { ReactElement } from 'react';
import { AppRoot } from '@/components/AppRoot';
import type { SimulatedApp } from '@/dev/simulatedApp';
import { routeContext } from '@/routeContext';
import { usePhoneValue } from './usePhoneValue';

export function PreviewRoot({ app }: { app: SimulatedApp }): ReactElement {
  const { phone } = app;
  const processId = usePhoneValue(phone, phone.getProcessId);
  const fontScale = usePhoneValue(phone, () => phone.state.config.fontScale);
  return (
    <>
      {processId !== null && (
        // Android recreates the activity for a new process and for a new font size.
        <AppRoot
          key={`${processId}-${fontScale}`}
          runtime={app.runtime}
          routeContext={routeContext}
        />
      )}
    </>
  );
}
