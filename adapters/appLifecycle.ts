import { AppState } from 'react-native';
import type { AppLifecycle } from '@/ports/appLifecycle';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',

  addChangeListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
