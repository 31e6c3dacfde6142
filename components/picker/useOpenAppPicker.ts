import { router } from 'expo-router';
import { usePremiumGate } from '@/hooks/usePremiumGate';

/** Opens the App Picker, or the premium screen when the free tier's apps are used up. */
export function useOpenAppPicker(): () => void {
  const { runIfAllowed } = usePremiumGate('appRule');
  return () => runIfAllowed(() => router.navigate('/apps/add'));
}
