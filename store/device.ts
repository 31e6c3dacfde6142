import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';
import type { DeviceStatus } from '@/lib/health/deviceStatus';

export const deviceStatusRead = createAction<DeviceStatus>('device/deviceStatusRead');

export function createDeviceReducer(initialStatus: DeviceStatus): Reducer<DeviceStatus> {
  return createReducer(initialStatus, (builder) => {
    builder.addCase(deviceStatusRead, (_status, { payload }) => payload);
  });
}
