import { useState, type ReactElement } from 'react';
import { Action } from '@/dev/panel/controls';
import { formatPhoneTime } from '@/dev/panel/formatPhoneTime';
import { SimulatorPanel } from '@/dev/panel/SimulatorPanel';
import { usePhoneUpdates } from '@/dev/panel/usePhoneUpdates';
import type { SimulatedPhone } from '@/dev/simulatedPhone';
import { hasSimulatorPanel, isInsideWorkbench } from './pageLayout';
import type { PreviewApp } from './previewWindow';

function SystemBars({ app }: { app: PreviewApp }): ReactElement {
  const { state } = app.phone;
  const { appearance } = app.getState().settings;
  const colorScheme = appearance === 'system' ? 'light dark' : appearance;
  const time = formatPhoneTime(state, state.config.uses24HourClock ? 'HH:mm' : 'h:mm');
  // CSS draws the time, so that a test's search for text finds only the app's.
  return (
    <div className="system-bars" data-time={time} style={{ colorScheme }} aria-hidden>
      <svg viewBox="0 0 62 14">
        {state.config.isDndOn && <path d="M7 1a6 6 0 1 1 0 12A6 6 0 0 1 7 1ZM3.5 6v2h7V6Z" />}
        <path d="M21 13 33 1v12ZM40 2h18v3h2v4h-2v3H40Z" />
      </svg>
    </div>
  );
}

function Launcher({ phone }: { phone: SimulatedPhone }): ReactElement {
  return (
    <div className="system-launcher">
      <strong>{formatPhoneTime(phone.state, 'HH:mm')}</strong>
      <p>{phone.isProcessAlive() ? 'Beckon is in the background.' : 'Beckon is not running.'}</p>
      <Action label="Open Beckon" onPress={phone.openApp} />
    </div>
  );
}

/** On a page with no room beside the phone, the panel opens over it. */
function PanelDrawer({ app }: { app: PreviewApp }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <div className="system-drawer" hidden={!isOpen}>
        <SimulatorPanel app={app} />
      </div>
      <button type="button" className="system-drawer-handle" onClick={() => setIsOpen(!isOpen)}>
        {isOpen ? 'Back to the app' : 'Simulator'}
      </button>
    </>
  );
}

/** What surrounds the app: the system bars, the launcher and the simulator panel. */
export function SystemUi({ app }: { app: PreviewApp }): ReactElement {
  const { phone } = app;
  usePhoneUpdates(phone);
  return (
    <div className="system-ui">
      {hasSimulatorPanel() && !phone.isForeground() && <Launcher phone={phone} />}
      <SystemBars app={app} />
      {hasSimulatorPanel() && !isInsideWorkbench() && <PanelDrawer app={app} />}
    </div>
  );
}
