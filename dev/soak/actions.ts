import { buildDailyQuietHours, buildSettings, getRoutingRuleId } from '@/dev/buildSettings';
import type { SeededRandom } from '@/dev/seededRandom';
import type { SimulatedApp } from '@/dev/simulatedApp';
import { HOUR_MS, MINUTE_MS } from '@/lib/schedule/interval';
import { settingsActions } from '@/store/settings';
import type { GeneratedEvent, Ledger } from './ledger';

const CHAT = 'org.example.chat';
const MAIL = 'org.example.mail';
const GLUCOSE = 'org.example.glucose';
const DIALER = 'com.android.incallui';
const ZONES = ['Europe/Berlin', 'America/New_York', 'Asia/Kathmandu', 'Australia/Lord_Howe'];

export const SOAK_SETTINGS = buildSettings({
  apps: [
    { id: 'chat', packageName: CHAT, channels: ['vibration', 'sound'], criticalKeywords: ['fire'] },
    { id: 'mail', packageName: MAIL, contextRouting: { work: { flashOn: true } } },
    { id: 'glucose', packageName: GLUCOSE, isCritical: true },
    { id: 'calls', packageName: 'phone-calls', channels: ['flash', 'vibration'], isCritical: true },
  ],
  contexts: [
    { name: 'Work', timeTriggers: [{ weekdays: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' }] },
  ],
  quietHours: buildDailyQuietHours('22:00', '07:00'),
});

export interface SoakContext {
  app: SimulatedApp;
  ledger: Ledger;
  random: SeededRandom;
  /** Runs `callback` once `delayMs` has passed, between other actions. */
  scheduleAction(delayMs: number, callback: () => void): void;
  setStorageFault(isFaulty: boolean): void;
}

type SoakAction = (context: SoakContext) => void | Promise<void>;

function scheduleDismissal(context: SoakContext, event: GeneratedEvent): void {
  const delayMs = context.random.getInteger(2 * MINUTE_MS, 20 * MINUTE_MS);
  context.scheduleAction(delayMs, () => context.ledger.removeEvent(event, true));
}

function postMessage(context: SoakContext, text = 'Hello'): void {
  const messages = [{ timestamp: context.app.phone.state.time, text, isFromUser: false }];
  const fields = { packageName: CHAT, category: 'msg', messages };
  scheduleDismissal(context, context.ledger.postEvent(fields, text === 'Fire'));
}

function postMail(context: SoakContext): void {
  const fields = { packageName: MAIL, text: 'Rota', importance: context.random.getInteger(2, 4) };
  scheduleDismissal(context, context.ledger.postEvent(fields, false));
}

function postGlucoseAlarm(context: SoakContext): void {
  scheduleDismissal(context, context.ledger.postEvent({ packageName: GLUCOSE, text: 'Low' }, true));
}

function postCall({ ledger, random, scheduleAction }: SoakContext): void {
  const event = ledger.postEvent({ packageName: DIALER, callType: 'incoming' }, true);
  scheduleAction(random.getInteger(20_000, 60_000), () => ledger.removeEvent(event, false));
}

function postFlood(context: SoakContext): void {
  for (let index = 0; index < 12; index++) {
    context.random.pickItem([postMessage, postMail, postMail, postGlucoseAlarm])(context);
  }
}

function repostChats({ app, ledger }: SoakContext): void {
  for (const { fields } of ledger.showingEvents) {
    if (fields.packageName === CHAT) app.phone.postNotification(fields);
  }
}

function editRule({ app, random }: SoakContext): void {
  if (!app.phone.isProcessAlive()) return;
  const changes = {
    flashOn: random.pickItem([true, false]),
    soundOn: random.pickItem([true, false]),
    vibrationPatternId: random.pickItem(['vibration-double', 'vibration-sos', 'vibration-wake']),
  };
  const id = getRoutingRuleId(random.pickItem(['chat', 'mail', 'glucose']));
  app.runtime.store.dispatch(settingsActions.routingRuleChanged({ id, changes }));
}

function rebootPhone({ app, ledger, random }: SoakContext): void {
  app.phone.killProcess();
  for (const event of ledger.showingEvents) ledger.removeEvent(event, false);
  app.phone.reboot({ offDurationMs: random.getInteger(MINUTE_MS, HOUR_MS) });
}

function dropListener({ app, random, scheduleAction }: SoakContext): void {
  app.phone.disconnectListener({ isRecoveryFailing: true });
  scheduleAction(random.getInteger(1000, 20 * MINUTE_MS), app.phone.connectListener);
}

function turnOnDnd({ app, random, scheduleAction }: SoakContext): void {
  app.phone.setDnd(true);
  scheduleAction(random.getInteger(MINUTE_MS, 2 * HOUR_MS), () => app.phone.setDnd(false));
}

function changeClock({ app: { phone }, random }: SoakContext): void {
  phone.setTime(phone.state.time + random.getInteger(-3 * HOUR_MS, 3 * HOUR_MS));
}

function failStorage({ random, scheduleAction, setStorageFault }: SoakContext): void {
  setStorageFault(true);
  scheduleAction(random.getInteger(1000, 10 * MINUTE_MS), () => setStorageFault(false));
}

/** Each action stands here as many times as its relative frequency. */
export const SOAK_ACTIONS: SoakAction[] = (
  [
    [30, (context) => postMessage(context)],
    [5, (context) => postMessage(context, 'Fire')],
    [15, postMail],
    [8, postGlucoseAlarm],
    [5, postCall],
    [2, postFlood],
    [8, repostChats],
    [4, editRule],
    [6, ({ app }) => app.phone.killProcess()],
    [3, ({ app }) => app.restartProcess()],
    [1, rebootPhone],
    [2, dropListener],
    [1, turnOnDnd],
    [1, changeClock],
    [1, ({ app, random }) => app.phone.setTimeZone(random.pickItem(ZONES))],
    [2, failStorage],
  ] satisfies [number, SoakAction][]
).flatMap(([frequency, action]) => Array<SoakAction>(frequency).fill(action));
