import type { TFunction } from 'i18next';
import { MAX_BACKUP_MEGABYTES } from '@/lib/backup/backupFile';
import type { InvalidValueRefusal, Refusal } from '@/lib/backup/refusal';
import { MAX_KEYWORD_COUNT } from '@/lib/settings/fieldSchemas';

function describeProblem(t: TFunction, { problem, value }: InvalidValueRefusal): string {
  return t(`backup.refusal.problems.${problem.type}`, {
    value,
    limit: 'limit' in problem ? problem.limit : 0,
    options: 'options' in problem ? problem.options : '',
    expected: 'expected' in problem ? t(`backup.refusal.expectedTypes.${problem.expected}`) : '',
    maxKeywordCount: MAX_KEYWORD_COUNT,
  });
}

export function describeRefusal(
  t: TFunction,
  refusal: Refusal,
): { title: string; message: string } {
  return {
    title: t(`backup.refusal.${refusal.cause}.title`),
    message: t(`backup.refusal.${refusal.cause}.message`, {
      megabytes: MAX_BACKUP_MEGABYTES,
      problem: refusal.cause === 'invalidValue' ? describeProblem(t, refusal) : '',
    }),
  };
}
