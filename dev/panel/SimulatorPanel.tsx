import './panel.css';
import './controls.css';
import { useState, type ReactElement } from 'react';
import type { PreviewApp } from '@/dev/preview/previewWindow';
import { formatPhoneTime } from './formatPhoneTime';
import { NoticeShade } from './NoticeShade';
import { OutputMonitor } from './OutputMonitor';
import { FailuresTab } from './tabs/FailuresTab';
import { NotificationsTab } from './tabs/NotificationsTab';
import { SamplesTab } from './tabs/SamplesTab';
import { SettingsTab } from './tabs/SettingsTab';
import { StoreTab } from './tabs/StoreTab';
import { TimeTab } from './tabs/TimeTab';
import { usePhoneUpdates } from './usePhoneUpdates';

const TABS = {
  Notifications: NotificationsTab,
  Time: TimeTab,
  Settings: SettingsTab,
  Failures: FailuresTab,
  Store: StoreTab,
  'Sample data': SamplesTab,
};
type TabName = keyof typeof TABS;

export function SimulatorPanel({ app }: { app: PreviewApp }): ReactElement {
  const { phone } = app;
  usePhoneUpdates(phone);
  const [selectedName, setSelectedName] = useState<TabName>('Notifications');
  const SelectedTab = TABS[selectedName];

  return (
    <aside className="panel" aria-label="Simulator">
      <header className="panel-header">
        <div>
          <h1>Simulator</h1>
          <p className="panel-hint">Stands in for Android around the real app.</p>
        </div>
        <div className="panel-clock">
          <strong>{formatPhoneTime(phone.state, 'HH:mm:ss')}</strong>
          <p className="panel-hint">{formatPhoneTime(phone.state, 'cccc d LLLL')}</p>
        </div>
      </header>
      <div className="panel-grid">
        <OutputMonitor phone={phone} />
        <NoticeShade phone={phone} />
      </div>
      <div className="panel-tabs" role="tablist">
        {(Object.keys(TABS) as TabName[]).map((name) => (
          <button
            key={name}
            type="button"
            role="tab"
            aria-selected={name === selectedName}
            onClick={() => setSelectedName(name)}
          >
            {name}
          </button>
        ))}
      </div>
      <div className="panel-grid" role="tabpanel" aria-label={selectedName}>
        <SelectedTab {...app} />
      </div>
    </aside>
  );
}
