import type { NoticeKind, Notifier } from '@/ports/notifier';
import type { AppProcess } from './phone/appProcess';
import { bindAsyncCalls } from './phone/bindCalls';
import { appendToHistory } from './phone/history';
import type { PostedNotice } from './phone/phoneState';
import type { PhoneSystem } from './phone/phoneSystem';

export interface FakeNotifier {
  history: PostedNotice[];
  tapNotice(kind: NoticeKind): void;
  createPort(process: AppProcess): Notifier;
}

function deliverTap(process: AppProcess): void {
  const kind = process.tappedNotice;
  if (kind === null || !process.isAlive || !process.noticeOpened.hasListeners()) return;
  process.tappedNotice = null;
  process.noticeOpened.emit(kind);
}

export function createFakeNotifier(system: PhoneSystem): FakeNotifier {
  const { state, processes, changed } = system;
  const history: PostedNotice[] = [];

  function tapNotice(kind: NoticeKind): void {
    if (!state.notices.delete(kind)) throw new Error(`No notice of kind "${kind}" is showing`);
    const process = processes.startProcess();
    process.tappedNotice = kind;
    processes.setForeground(true);
    deliverTap(process);
    changed.emit();
  }

  function createPort(process: AppProcess): Notifier {
    return {
      ...bindAsyncCalls<Omit<Notifier, 'addOpenListener'>>(system, process, 'notifier', {
        async createChannels(names) {
          state.noticeChannelNames = names;
        },
        async postNotice(notice) {
          if (!state.permissions.postNotifications) return;
          const postedNotice = { ...notice, postedAt: state.time };
          state.notices.set(notice.kind, postedNotice);
          appendToHistory(history, postedNotice);
        },
        async dismissNotice(kind) {
          state.notices.delete(kind);
        },
        async dismissAllNotices() {
          state.notices.clear();
        },
      }),
      addOpenListener(listener) {
        void Promise.resolve(process).then(deliverTap);
        return process.noticeOpened.addListener(listener);
      },
    };
  }

  return { history, tapNotice, createPort };
}
