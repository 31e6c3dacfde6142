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
export function useImportPlan(importedSettings: Settings): ImportChoice {
  const currentSettings = useAppSelector((state) => state.settings);
  const allowance = useAppSelector(selectAllowance);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const { appRuleLimit } = allowance;
  const choiceLimit =
    appRuleLimit !== null && importedSettings.appRules.length > appRuleLimit ? appRuleLimit : null;

  const chosenAppRuleIds = useMemo(
    () =>
      new Set(choiceLimit === null ? importedSettings.appRules.map(({ id }) => id) : checkedIds),
    [choiceLimit, importedSettings, checkedIds],
  );
  const plan = useMemo(
    () =>
      planImport({
        imported: importedSettings,
        current: currentSettings,
        chosenAppRuleIds,
        allowance,
      }),
    [importedSettings, currentSettings, chosenAppRuleIds, allowance],
  );

  function toggleAppRule(id: string): void {
    setCheckedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }

  return { plan, chosenAppRuleIds, choiceLimit, toggleAppRule };
}
