import type { AppRule } from '@/lib/routing/schema';
import type { ServiceDependencies } from '@/services/service';
import { LOG_PREFIX } from './logRows';
import { SETTINGS_KEY } from './persistedState';
import type { StorageProblem } from './recordStore';

export interface ProblemReporter {
  reportProblem(problem: StorageProblem): void;
  /** Logs an app rule that had lost a record and now uses a default in its place. */
  reportRepair(appRule: AppRule): void;
}

/** Tells the user about storage problems, in the log and by notification. */
export function createProblemReporter({
  ports: { notifier },
  t,
  tasks,
  log,
}: Pick<ServiceDependencies, 'ports' | 't' | 'tasks' | 'log'>): ProblemReporter {
  type NoticeCause = 'writeFailed' | 'damagedSettings' | 'newerFormat';
  let postedCause: NoticeCause | null = null;

  function postNotice(cause: NoticeCause): void {
    if (postedCause === cause) return;
    postedCause = cause;
    const title = t(`settings.storage.${cause}.title`);
    const body = t(`settings.storage.${cause}.body`);
    tasks.trackPromise(notifier.postNotice({ kind: 'storageFailure', title, body }));
  }

  function reportInvalidRecords(keys: string[]): void {
    if (keys.some((key) => key.startsWith(SETTINGS_KEY))) {
      log.append({ type: 'error', message: t('settings.storage.damagedSettings.log') });
      postNotice('damagedSettings');
    } else if (keys.some((key) => key.startsWith(LOG_PREFIX))) {
      log.append({ type: 'error', message: t('settings.storage.damagedLog') });
    } else {
      log.append({ type: 'error', message: t('settings.storage.damagedRecord') });
    }
  }

  return {
    reportProblem(problem) {
      switch (problem.type) {
        case 'invalidRecords':
          return reportInvalidRecords(problem.keys);
        case 'newerFormat':
          return postNotice('newerFormat');
        case 'writeFailed':
          log.append({ type: 'error', message: t('settings.storage.writeFailed.log') });
          return postNotice('writeFailed');
        case 'writeRecovered':
          if (postedCause !== 'writeFailed') return;
          postedCause = null;
          return tasks.trackPromise(notifier.dismissNotice('storageFailure'));
      }
    },

    reportRepair({ packageName, label }) {
      const message = t('settings.storage.repairedApp', { app: label });
      log.append({ type: 'error', appPackage: packageName, appLabel: label, message });
      postNotice('damagedSettings');
    },
  };
}
