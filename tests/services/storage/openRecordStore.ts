import { createSimulatedPhone, type SimulatedPhone } from '@/dev/simulatedPhone';
import { createRecordStore, type StorageProblem } from '@/services/storage/recordStore';
import { createTaskTracker } from '@/services/taskTracker';

/** Opens the phone's storage in a new process that runs nothing else. */
export function openRecordStore(phone: SimulatedPhone = createSimulatedPhone()) {
  phone.killProcess();
  const { clock, storage } = phone.startProcess();
  const problems: StorageProblem[] = [];
  const tasks = createTaskTracker(clock, (error) => {
    throw error;
  });
  const records = createRecordStore(storage, tasks, (problem) => problems.push(problem));
  const flushEvents = () => phone.advanceTime(0);
  return { phone, rows: phone.state.storage, clock, tasks, records, problems, flushEvents };
}
