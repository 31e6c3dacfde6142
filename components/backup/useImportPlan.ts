import { useMemo, useState } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { planImport, type ImportPlan } from '@/lib/backup/planImport';
import type { Settings } from '@/lib/settings/schema';
import { selectAllowance } from '@/store/allowance';

interface ImportChoice {
  plan: ImportPlan;
  chosenAppRuleIds: ReadonlySet<string>;
  /** How many apps the user may choose, or null when all of the file's apps are taken. */
  choiceLimit: number | null;
  toggleAppRule(id: string): void;
}

/** Follows the allowance, so premium bought during the preview lifts the limits at once. */
export function useImportPlan(imported: Settings): ImportChoice {
  const current = useAppSelector((state) => state.settings);
  const allowance = useAppSelector(selectAllowance);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const { appRuleLimit } = allowance;
  const choiceLimit =
    appRuleLimit !== null && imported.appRules.length > appRuleLimit ? appRuleLimit : null;

  const chosenAppRuleIds = useMemo(
    () => new Set(choiceLimit === null ? imported.appRules.map(({ id }) => id) : tickedIds),
    [choiceLimit, imported, tickedIds],
  );
  const plan = useMemo(
    () => planImport({ imported, current, chosenAppRuleIds, allowance }),
    [imported, current, chosenAppRuleIds, allowance],
  );

  function toggleAppRule(id: string): void {
    setTickedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }

  return { plan, chosenAppRuleIds, choiceLimit, toggleAppRule };
}
