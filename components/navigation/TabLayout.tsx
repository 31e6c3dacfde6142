import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HealthPill } from '@/components/health/HealthPill';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { SPACING } from '@/constants/layout';
import { TabBar } from './TabBar';
import { Wordmark } from './Wordmark';

function renderHeader(): ReactNode {
  return (
    <HeaderBar style={styles.header}>
      <Wordmark />
      <HealthPill />
    </HeaderBar>
  );
}

export function TabLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ header: renderHeader }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="schedule" />
      <Tabs.Screen name="activity" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
