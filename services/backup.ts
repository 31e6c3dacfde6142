import { formatBackup, formatBackupFileName } from '@/lib/backup/backupFile';
import type { ServiceDependencies } from './service';

export interface Backup {
  /** Rejects when the file cannot be written or shared. */
  exportSettings(): Promise<void>;
}

export function createBackup({ ports, store }: ServiceDependencies): Backup {
  const { appVersion, clock, settingsFiles } = ports;

  return {
    exportSettings() {
      const time = clock.getTime();
      return settingsFiles.shareFile(
        formatBackupFileName(time, clock.getTimeZone()),
        formatBackup(store.getState().settings, appVersion, time),
      );
    },
  };
}
