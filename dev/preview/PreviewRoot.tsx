import { useSyncExternalStore, type ReactElement } from 'react';
import { AppRoot } from '@/components/AppRoot';
import { routeContext } from '@/routeContext';
import type { PreviewApp } from './previewWindow';
import { SystemUi } from './SystemUi';

export function PreviewRoot({ app }: { app: PreviewApp }): ReactElement {
  const { phone } = app;
  const processId = useSyncExternalStore(phone.addChangeListener, phone.getProcessId);
  return (
    <>
      {processId !== null && (
        <AppRoot key={processId} runtime={app.runtime} routeContext={routeContext} />
      )}
      <SystemUi app={app} />
    </>
  );
}
