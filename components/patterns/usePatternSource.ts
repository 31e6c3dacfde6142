import type { TFunction } from 'i18next';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/hooks/useRuntime';
import { createUniqueName } from '@/lib/patterns/patternName';
import { DEFAULT_PATTERN_IDS, type PatternKind } from '@/lib/patterns/usage';
import type { Settings } from '@/lib/settings/schema';
import { listCatalogEntries } from './patternCatalog';

/** The pattern that an editor starts from. Only an `own` one is changed in place. */
export interface PatternSource {
  kind: PatternKind;
  id: string;
  origin: 'new' | 'preset' | 'own';
  initialName: string;
  /** The names of all patterns of this kind, the source included. */
  existingNames: string[];
  /** The settings when the editor opened. */
  settings: Settings;
}

function findSource(
  t: TFunction,
  kind: PatternKind,
  id: string,
  settings: Settings,
): PatternSource | null {
  const entries = listCatalogEntries(t, kind, settings);
  const existingNames = entries.map(({ name }) => name);
  const sharedFields = { kind, existingNames, settings };
  if (id === 'new') {
    const initialName = createUniqueName(t(`patterns.editor.newName.${kind}`), existingNames);
    return { ...sharedFields, id: DEFAULT_PATTERN_IDS[kind], origin: 'new', initialName };
  }
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) return null;
  return entry.isPreset
    ? {
        ...sharedFields,
        id,
        origin: 'preset',
        initialName: createUniqueName(entry.name, existingNames),
      }
    : { ...sharedFields, id, origin: 'own', initialName: entry.name };
}

/** Read once, so that the editor stays as it is while it closes after a save or a deletion. */
export function usePatternSource(kind: PatternKind): PatternSource | null {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store } = useRuntime();
  const [source] = useState(() => findSource(t, kind, id, store.getState().settings));
  return source;
}
