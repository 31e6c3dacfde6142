import { formatBackup, formatBackupFileName, MAX_BACKUP_BYTES } from '@/lib/backup/backupFile';
import { parseBackup, type ParseResult } from '@/lib/backup/parseBackup';
import { mergeRuleIdentities, planImport } from '@/lib/backup/planImport';
import type { Settings } from '@/lib/settings/schema';
import type { PickedFile } from '@/ports/settingsFiles';
import { selectAllowance } from '@/store/allowance';
import { settingsActions } from '@/store/settings';
import type { ServiceDependencies } from './service';
import type { SnapshotSource } from './storage/snapshotSource';

export type PickedBackup = ParseResult & { fileName: string };

export interface Backup {
  /** Rejects when the file cannot be written or shared. */
  exportSettings(): Promise<void>;
  /** Changes nothing. Resolves to null when the user cancels, and rejects when no picker opens. */
  pickBackup(): Promise<PickedBackup | null>;
  /** Replaces the settings in one action, and therefore in one storage transaction. */
  importSettings(imported: Settings, chosenAppRuleIds: ReadonlySet<string>): Promise<void>;
  /** True while changes cannot be stored, when an export is the only way to keep them. */
  writeFailure: SnapshotSource<boolean>;
}

async function readBackup(file: PickedFile): Promise<ParseResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { refusal: { cause: 'tooLarge' } };
  return file.readText().then(parseBackup, () => ({ refusal: { cause: 'unreadable' } }));
}

export function createBackup({ ports, store, records }: ServiceDependencies): Backup {
  const { appVersion, clock, settingsFiles } = ports;

  return {
    writeFailure: records.writeFailure,

    exportSettings() {
      const time = clock.getTime();
      return settingsFiles.shareFile(
        formatBackupFileName(time, clock.getTimeZone()),
        formatBackup(store.getState().settings, appVersion, time),
      );
    },

    async pickBackup() {
      const file = await settingsFiles.pickFile();
      return file && { fileName: file.name, ...(await readBackup(file)) };
    },

    importSettings(imported, chosenAppRuleIds) {
      const state = store.getState();
      const current = state.settings;
      const allowance = selectAllowance(state);
      const { settings } = planImport({ imported, current, chosenAppRuleIds, allowance });
      store.dispatch(
        settingsActions.settingsImported(mergeRuleIdentities(settings, current, clock.getTime())),
      );
      return records.flush();
    },
  };
}
