import {
  combineReducers,
  configureStore,
  createAction,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';
import type { DeviceStatus } from '@/lib/health/deviceStatus';
import { appActivitySlice } from './appActivity';
import { correctionsSlice } from './corrections';
import { currentScheduleSlice } from './currentSchedule';
import { dailyCountSlice } from './dailyCount';
import { createDeviceReducer } from './device';
import { entitlementSlice } from './entitlement';
import { healthSlice } from './health';
import { installationSlice } from './installation';
import { playbackSlice } from './playback';
import { scheduleSlice } from './schedule';
import { settingsSlice } from './settings';
import { startupSlice } from './startup';

const sliceReducers = {
  appActivity: appActivitySlice.reducer,
  corrections: correctionsSlice.reducer,
  currentSchedule: currentScheduleSlice.reducer,
  dailyCount: dailyCountSlice.reducer,
  entitlement: entitlementSlice.reducer,
  health: healthSlice.reducer,
  installation: installationSlice.reducer,
  playback: playbackSlice.reducer,
  schedule: scheduleSlice.reducer,
  settings: settingsSlice.reducer,
  startup: startupSlice.reducer,
};

export type RootState = {
  [Name in keyof typeof sliceReducers]: ReturnType<(typeof sliceReducers)[Name]>;
} & { device: DeviceStatus };
export type AppStore = Store<RootState>;

export const stateRestored = createAction<Partial<RootState>>('stateRestored');
export const allDataDeleted = createAction('allDataDeleted');

function createRootReducer(deviceStatus: DeviceStatus): Reducer<RootState> {
  const reduceSlices = combineReducers({
    ...sliceReducers,
    device: createDeviceReducer(deviceStatus),
  });
  return (state, action) => {
    if (state && stateRestored.match(action)) return { ...state, ...action.payload };
    if (state && allDataDeleted.match(action)) {
      return reduceSlices({ device: state.device, startup: state.startup }, action);
    }
    return reduceSlices(state, action);
  };
}

export function createStore(deviceStatus: DeviceStatus): AppStore {
  return configureStore({
    reducer: createRootReducer(deviceStatus),
    // Side effects live in services, so the store needs no middleware.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: false, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
