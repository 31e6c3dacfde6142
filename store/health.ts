import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeviceStatus } from '@/lib/health/deviceStatus';
import {
  healthStateSchema,
  INITIAL_HEALTH_STATE,
  type HealthState,
  type Outage,
} from '@/lib/health/schema';
import { isListenerWorking } from '@/lib/health/status';
import { listHealthWarnings } from '@/lib/health/warnings';
import type { RootState } from './index';

export const healthSchema = healthStateSchema;

export type HardwareState = Pick<HealthState, 'torchOk' | 'vibratorOk'>;

export const healthSlice = createSlice({
  name: 'health',
  initialState: INITIAL_HEALTH_STATE,
  reducers: {
    monitorStarted(health, { payload }: PayloadAction<{ bootCount: number }>) {
      health.bootCount = payload.bootCount;
    },
    componentsChecked(
      health,
      { payload: { device, at } }: PayloadAction<{ device: DeviceStatus; at: number }>,
    ) {
      health.lastCheckedAt = at;
      if (isListenerWorking(device)) health.listenerConfirmedAt = at;
      if (device.isServiceRunning) health.serviceConfirmedAt = at;
      health.bootConfirmedAt = device.bootReceiverConfirmedAt ?? health.bootConfirmedAt;
    },
    outageChanged(health, { payload }: PayloadAction<Outage | null>) {
      health.outage = payload;
    },
    hardwareStateChanged(health, { payload }: PayloadAction<Partial<HardwareState>>) {
      Object.assign(health, payload);
    },
  },
});

export const { monitorStarted, componentsChecked, outageChanged, hardwareStateChanged } =
  healthSlice.actions;

export const selectHealthWarnings = createSelector(
  [
    (state: RootState) => state.health,
    (state: RootState) => state.device,
    (state: RootState) =>
      state.settings.contexts.some((context) => context.calendarKeywords.length > 0),
  ],
  listHealthWarnings,
);
