import type { ReactElement } from 'react';
import type { PhoneConfig } from '@/dev/phone/phoneConfig';
import type { SimulatedPhone } from '@/dev/simulatedPhone';
import { Toggle } from './controls';

type BooleanSetting = {
  [Name in keyof PhoneConfig]: PhoneConfig[Name] extends boolean ? Name : never;
}[keyof PhoneConfig];

interface ConfigToggleProps {
  phone: SimulatedPhone;
  setting: BooleanSetting;
  label: string;
}

/** A user makes such a change in Android's settings, and an open app notices it on their return. */
export function changeSystemSetting(phone: SimulatedPhone, applyChange: () => void): void {
  applyChange();
  if (phone.isForeground()) phone.resumeApp();
}

export function ConfigToggle({ phone, setting, label }: ConfigToggleProps): ReactElement {
  return (
    <Toggle
      label={label}
      isOn={phone.state.config[setting]}
      onChange={(isOn) => changeSystemSetting(phone, () => phone.updateConfig({ [setting]: isOn }))}
    />
  );
}
