import { repairSettings } from '@/lib/settings/repairSettings';
import { isAlarmEvent } from '@/services/alarm';
import type { Service, ServiceDependencies } from '@/services/service';
import { stateRestored } from '@/store';
import { createActivityLog, type ActivityLog } from './activityLog';
import { bindPersistedState } from './persistedState';
import { createProblemReporter } from './problemReporter';
import { createRecordStore, type RecordStore } from './recordStore';

interface Storage {
  records: RecordStore;
  log: ActivityLog;
  /** Restores the persisted slices of the store, then writes their changes. */
  service: Service;
}

export function createStorage({
  ports,
  store,
  t,
  tasks,
}: Pick<ServiceDependencies, 'ports' | 'store' | 't' | 'tasks'>): Storage {
  const records = createRecordStore(ports.storage, tasks, (problem) =>
    reporter.reportProblem(problem),
  );
  const log = createActivityLog(records, ports.clock, tasks);
  const reporter = createProblemReporter({ ports, t, tasks, log });
  let stateBinding = bindPersistedState(records);
  let hasStarted = false;

  function saveState(): void {
    stateBinding.save(store.getState());
  }

  const service: Service = {
    async load() {
      const state = await stateBinding.restore(store.getState());
      const { settings, repairedAppRules } = repairSettings(state.settings);
      // The service runs only after onboarding, so losing that record would stop every alert.
      const hasCompletedOnboarding =
        state.installation.hasCompletedOnboarding || settings.appRules.length > 0;
      const installation = { ...state.installation, hasCompletedOnboarding };
      store.dispatch(stateRestored({ ...state, settings, installation }));
      repairedAppRules.forEach(reporter.reportRepair);
    },

    start() {
      hasStarted = true;
      saveState();
      store.subscribe(saveState);
    },

    handleEvent(event) {
      if (isAlarmEvent(event)) tasks.trackPromise(records.flush());
    },

    reset() {
      stateBinding = bindPersistedState(records);
      if (hasStarted) saveState();
    },
  };
  return { records, log, service };
}
