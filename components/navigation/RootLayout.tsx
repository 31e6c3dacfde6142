import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogProvider } from '@/components/ui/DialogProvider';
import { ToastHost } from '@/components/ui/Toast';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { StartupFailedScreen } from './FailureScreens';
import { RootStack } from './RootStack';
import { useAppFonts } from './useAppFonts';
import { useTestFailureToast } from './useTestFailureToast';

export function RootLayout(): ReactNode {
  const { display } = useRuntime().ports;
  const { colors, isDark } = useTheme();
  const startup = useAppSelector((state) => state.startup);
  const isReadyToDraw = useAppFonts() && startup !== 'loading';
  useTestFailureToast();

  useEffect(() => {
    if (isReadyToDraw) display.hideSplashScreen();
  }, [display, isReadyToDraw]);

  if (!isReadyToDraw) return null;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {/* An edge-to-edge window is not resized for the keyboard, so its content is. */}
      <KeyboardAvoidingView behavior="padding" style={styles.root}>
        {/* Toasts are positioned absolutely, and would ignore the padding of a direct parent. */}
        <View style={styles.root}>
          <DialogProvider>
            {startup === 'ready' ? <RootStack /> : <StartupFailedScreen />}
          </DialogProvider>
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
