import type { Ports } from '@/ports';
import type { PickedFile } from '@/ports/settingsFiles';

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickTime(initialTime: string): Promise<string | null> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = 'Select time';
  dialog.innerHTML = `
    <form method="dialog">
      <label>Select time<input type="time" name="time" required /></label>
      <button value="confirm">OK</button>
      <button value="cancel" formnovalidate>Cancel</button>
    </form>`;
  const input = dialog.querySelector('input');
  if (input) input.value = initialTime;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(input && dialog.returnValue === 'confirm' ? input.value : null);
    };
  });
}

/** The browser's stand-ins for Android's time picker, file picker and share sheet. */
export function createBrowserPorts(): Pick<Ports, 'settingsFiles' | 'timePicker'> {
  return {
    timePicker: { pickTime },
    settingsFiles: { pickFile, shareFile: downloadFile, deleteFiles: () => Promise.resolve() },
  };
}
