import type { ReactNode } from 'react';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';

export function SuccessMark({ label }: { label: string }): ReactNode {
  const color = useTheme().colors.tones.success.foreground;
  return <Icon name="checkmark-circle" size={22} color={color} accessibilityLabel={label} />;
}
