import { getLocalTime } from '@/lib/schedule/localTime';
import type { Settings } from '@/lib/settings/schema';

export const BACKUP_FORMAT = 'beckon-settings';
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 5;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export function formatBackup(settings: Settings, appVersion: string, time: number): string {
  const backup = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    appVersion,
    exportedAt: new Date(time).toISOString(),
    settings,
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

export function formatBackupFileName(time: number, zone: string): string {
  return `beckon-settings-${getLocalTime(time, zone).date}.json`;
}
