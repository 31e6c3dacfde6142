import { normalizeText } from '@/lib/notifications/normalizeText';
import { MAX_NAME_LENGTH } from '@/lib/settings/fieldSchemas';
import { CONTEXT_COLOURS, type Context, type TimeTrigger } from './schema';

export const NEW_TIME_TRIGGER: TimeTrigger = {
  weekdays: [1, 2, 3, 4, 5],
  start: '09:00',
  end: '17:00',
};

export interface ContextProblems {
  name: 'blank' | 'duplicate' | 'tooLong' | null;
  /** The indexes of the time triggers that have no weekday. */
  emptyTriggerIndexes: number[];
}

/** Starts with a colour that no other context has, while one is left. */
export function createContextDraft(id: string, contexts: readonly Context[]): Context {
  const unusedColour = CONTEXT_COLOURS.find((colour) =>
    contexts.every((context) => context.colour !== colour),
  );
  return {
    id,
    name: '',
    colour: unusedColour ?? CONTEXT_COLOURS[0],
    isDefault: false,
    timeTriggers: [],
    calendarKeywords: [],
    quietHoursMode: 'inherit',
  };
}

function findNameProblem(context: Context, contexts: readonly Context[]): ContextProblems['name'] {
  const comparableName = normalizeText(context.name);
  if (comparableName === '') return 'blank';
  if (context.name.length > MAX_NAME_LENGTH) return 'tooLong';
  const isDuplicate = contexts.some(
    ({ id, name }) => id !== context.id && normalizeText(name) === comparableName,
  );
  return isDuplicate ? 'duplicate' : null;
}

export function validateContext(
  draft: Context,
  contexts: readonly Context[],
): { context: Context } | { problems: ContextProblems } {
  const context = { ...draft, name: draft.name.trim().replace(/\s+/g, ' ') };
  const name = findNameProblem(context, contexts);
  const emptyTriggerIndexes = draft.timeTriggers.flatMap(({ weekdays }, index) =>
    weekdays.length === 0 ? [index] : [],
  );
  if (name === null && emptyTriggerIndexes.length === 0) return { context };
  return { problems: { name, emptyTriggerIndexes } };
}
