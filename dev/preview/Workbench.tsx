import { useEffect, useState, type ReactElement } from 'react';
import { SimulatorPanel } from '@/dev/panel/SimulatorPanel';
import { APP_STARTED_EVENT, type PreviewApp } from './previewWindow';

/**
 * The phone beside the panel. The app runs in an iframe, so that its window has a phone's
 * dimensions and its dialogs stay inside the frame.
 */
export function Workbench(): ReactElement {
  const [initialUrl] = useState(window.location.href);
  const [app, setApp] = useState<PreviewApp | null>(null);

  useEffect(() => {
    const handleStart = (event: Event): void => setApp((event as CustomEvent<PreviewApp>).detail);
    window.addEventListener(APP_STARTED_EVENT, handleStart);
    return () => window.removeEventListener(APP_STARTED_EVENT, handleStart);
  }, []);

  return (
    <div className="workbench">
      <iframe className="workbench-phone" title="Phone" src={initialUrl} />
      <div className="workbench-panel">{app && <SimulatorPanel app={app} />}</div>
    </div>
  );
}
