import type { ReactElement } from 'react';
import { changeSystemSetting, ConfigToggle } from '@/dev/panel/ConfigToggle';
import { Choice, Group, Row, Toggle } from '@/dev/panel/controls';
import type { SimulatedPhone } from '@/dev/simulatedPhone';
import { PERMISSIONS } from '@/lib/health/deviceStatus';
import { onboarding } from '@/locales/en/onboarding';

const MANUFACTURERS = ['Google', 'Samsung', 'Xiaomi', 'Huawei', 'OnePlus', 'Oppo', 'vivo'];
const FONT_SCALES = [1, 1.3, 1.5, 2];

export function SettingsTab({ phone }: { phone: SimulatedPhone }): ReactElement {
  const { permissions, config } = phone.state;
  return (
    <>
      <Group title="Permissions" hint="The app’s own Grant buttons switch these on too.">
        {PERMISSIONS.map((permission) => (
          <Toggle
            key={permission}
            label={onboarding.permissions[permission].title}
            isOn={permissions[permission]}
            onChange={(isOn) =>
              changeSystemSetting(phone, () =>
                isOn ? phone.grantPermission(permission) : phone.revokePermission(permission),
              )
            }
          />
        ))}
      </Group>
      <Group title="Android settings">
        <Row>
          <Choice
            label="Maker"
            value={config.manufacturer}
            options={MANUFACTURERS.map((name) => ({ value: name, label: name }))}
            onChange={(manufacturer) =>
              changeSystemSetting(phone, () => phone.updateConfig({ manufacturer }))
            }
          />
          <Choice
            label="Font size"
            value={String(config.fontScale)}
            options={FONT_SCALES.map((scale) => ({ value: `${scale}`, label: `${scale * 100}%` }))}
            onChange={(scale) =>
              changeSystemSetting(phone, () => phone.updateConfig({ fontScale: Number(scale) }))
            }
          />
        </Row>
        <ConfigToggle phone={phone} setting="isAlarmVolumeMuted" label="Alarm volume at zero" />
        <ConfigToggle phone={phone} setting="isMediaVolumeMuted" label="Media volume at zero" />
        <ConfigToggle
          phone={phone}
          setting="isBackgroundRestricted"
          label="Background use restricted"
        />
        <ConfigToggle
          phone={phone}
          setting="hasRestrictedSettings"
          label="Installed outside a store"
        />
      </Group>
    </>
  );
}
