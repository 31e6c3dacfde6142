import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, FieldError, FramedInput, Text } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { validateKeyword, type KeywordProblem } from '@/lib/notifications/keywords';
import { MAX_KEYWORD_COUNT, MAX_KEYWORD_LENGTH } from '@/lib/settings/fieldSchemas';

const LIMITS = { maxLength: MAX_KEYWORD_LENGTH, maxCount: MAX_KEYWORD_COUNT };

interface KeywordInputProps {
  label: string;
  existingKeywords: readonly string[];
  onAdd(keyword: string): void;
  /** Reports the text that is typed and not yet added, so that the caller does not lose it. */
  onDraftChange?(text: string): void;
}

export function KeywordInput({
  label,
  existingKeywords,
  onAdd,
  onDraftChange,
}: KeywordInputProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<KeywordProblem | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setProblem(null);
    onDraftChange?.(newText);
  }

  function addKeyword(): void {
    const result = validateKeyword(text, existingKeywords);
    if ('problem' in result) {
      setProblem(result.problem);
      return;
    }
    changeText('');
    onAdd(result.keyword);
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={styles.inputRow}>
        <FramedInput
          accessibilityLabel={label}
          value={text}
          hasError={problem !== null}
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={addKeyword}
          style={styles.input}
        />
        <Button label={t('rules.keywords.confirm')} onPress={addKeyword} />
      </View>
      {problem && <FieldError message={t(`rules.keywords.problem.${problem}`, LIMITS)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputRow: { flexDirection: 'row', gap: SPACING.sm },
  input: { flex: 1, minWidth: 0 },
});
