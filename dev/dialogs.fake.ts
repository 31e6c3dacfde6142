import type { PickedFile, SettingsFiles } from '@/ports/settingsFiles';
import type { TimePicker } from '@/ports/timePicker';
import type { AppProcess } from './phone/appProcess';
import { bindAsyncCalls } from './phone/bindCalls';
import { appendToHistory } from './phone/history';
import type { PhoneSystem } from './phone/phoneSystem';

export interface TextFile {
  name: string;
  text: string;
  /** Overrides the size of `text`, so that a test needs no large string. */
  sizeBytes?: number;
}

export interface DialogControls {
  /** The exported files, until the app deletes them. */
  sharedFiles: TextFile[];
  timePickerRequests: { initialTime: string; uses24HourClock: boolean }[];
  /** Answers the next file picker. With no answer queued, the user cancels. */
  queuePickedFile(file: TextFile): void;
  /** Answers the next time picker with "HH:mm". With no answer queued, the user cancels. */
  queuePickedTime(time: string): void;
}

export interface FakeDialogs {
  controls: DialogControls;
  createSettingsFiles(process: AppProcess): SettingsFiles;
  createTimePicker(process: AppProcess): TimePicker;
}

function toPickedFile({ name, text, sizeBytes }: TextFile): PickedFile {
  return {
    name,
    sizeBytes: sizeBytes ?? new TextEncoder().encode(text).length,
    readText: async () => text,
  };
}

export function createFakeDialogs(system: PhoneSystem): FakeDialogs {
  const pickedFiles: TextFile[] = [];
  const pickedTimes: string[] = [];
  const controls: DialogControls = {
    sharedFiles: [],
    timePickerRequests: [],
    queuePickedFile: (file) => pickedFiles.push(file),
    queuePickedTime: (time) => pickedTimes.push(time),
  };

  return {
    controls,

    createSettingsFiles: (process) =>
      bindAsyncCalls<SettingsFiles>(system, process, 'settingsFiles', {
        shareFile: async (name, text) => appendToHistory(controls.sharedFiles, { name, text }),
        async pickFile() {
          const file = pickedFiles.shift();
          return file ? toPickedFile(file) : null;
        },
        async deleteFiles() {
          controls.sharedFiles.length = 0;
        },
      }),

    createTimePicker: (process) =>
      bindAsyncCalls<TimePicker>(system, process, 'timePicker', {
        async pickTime(initialTime, uses24HourClock) {
          appendToHistory(controls.timePickerRequests, { initialTime, uses24HourClock });
          return pickedTimes.shift() ?? null;
        },
      }),
  };
}
