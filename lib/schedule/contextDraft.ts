import { validateKeyword } from '@/lib/notifications/keywords';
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
  keyword: 'tooLong' | 'tooMany' | null;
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

/** `typedKeyword` is text that the user has typed and not added. It is saved too, never dropped. */
export function validateContext(
  draft: Context,
  contexts: readonly Context[],
  typedKeyword = '',
): { context: Context } | { problems: ContextProblems } {
  const context = { ...draft, name: draft.name.trim().replace(/\s+/g, ' ') };
  const problems: ContextProblems = {
    name: findNameProblem(context, contexts),
    emptyTriggerIndexes: draft.timeTriggers.flatMap(({ weekdays }, index) =>
      weekdays.length === 0 ? [index] : [],
    ),
    keyword: null,
  };
  const keywordResult = validateKeyword(typedKeyword, draft.calendarKeywords);
  if ('keyword' in keywordResult) {
    context.calendarKeywords = [...draft.calendarKeywords, keywordResult.keyword];
  } else if (keywordResult.problem === 'tooLong' || keywordResult.problem === 'tooMany') {
    problems.keyword = keywordResult.problem;
  }
  const hasProblems = problems.name || problems.keyword || problems.emptyTriggerIndexes.length > 0;
  return hasProblems ? { problems } : { context };
}
