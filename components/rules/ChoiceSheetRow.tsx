import { useState, type ReactNode } from 'react';
import { Card, ChoiceRow, ListRow, Sheet, Text, type IconName } from '@/components/ui';

interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface ChoiceSheetRowProps<Value> {
  icon: IconName;
  title: string;
  /** The current value, in words. */
  subtitle: string;
  explanation: string;
  choices: Choice<Value>[];
  value: Value;
  isDisabled?: boolean;
  onChange(value: Value): void;
}

/** A row that shows a setting and opens a sheet of its choices. */
export function ChoiceSheetRow<Value extends string | number>({
  explanation,
  choices,
  value,
  onChange,
  ...rowProps
}: ChoiceSheetRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function chooseValue(chosenValue: Value): void {
    onChange(chosenValue);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={rowProps.title} onClose={() => setIsOpen(false)}>
          <Text variant="secondary">{explanation}</Text>
          <Card role="radiogroup" aria-label={rowProps.title}>
            {choices.map((choice) => (
              <ChoiceRow
                key={choice.value}
                title={choice.title}
                subtitle={choice.subtitle}
                isSelected={choice.value === value}
                onPress={() => chooseValue(choice.value)}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
