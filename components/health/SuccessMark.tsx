import type { ReactNode } from 'react';
import { Icon } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';

export function SuccessMark({ label }: { label: string }): ReactNode {
  const color = useTheme().colors.tones.success.foreground;
  return <Icon name="checkmark-circle" size={22} color={color} accessibilityLabel={label} />;
}
