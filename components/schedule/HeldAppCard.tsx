import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppIcon,
  Badge,
  Button,
  Card,
  ListRow,
  PillButton,
  showToast,
  Text,
} from '@/components/ui';
import { SIZES, SPACING } from '@/constants/layout';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { getInstalledPackage } from '@/lib/routing/phoneCalls';
import type { HeldAlert, HeldApp } from '@/lib/schedule/heldApp';

const COLLAPSED_ALERT_COUNT = 3;

function HeldAlertLine({ alert, now }: { alert: HeldAlert; now: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormat();
  return (
    <View accessible style={styles.line}>
      <Text>{formatDayAndTime(alert.at, now)}</Text>
      {alert.isCall && <Badge icon="call" label={t('schedule.missed.call')} />}
      {!alert.isCall && alert.urgency === 'high' && (
        <Badge tone="warning" label={t('schedule.missed.highUrgency')} />
      )}
      <Text variant="secondary" style={styles.reason}>
        {t(`schedule.missed.reasons.${alert.reason}`)}
      </Text>
    </View>
  );
}

export function HeldAppCard({ app, now }: { app: HeldApp; now: number }): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime().ports;
  const dialerPackage = useAppSelector((state) => state.device.defaultDialerPackage);
  const [isExpanded, setIsExpanded] = useState(false);
  const { packageName, label, heldCount, latestAlerts } = app;
  const alerts = isExpanded ? latestAlerts : latestAlerts.slice(0, COLLAPSED_ALERT_COUNT);
  const collapsedCount = latestAlerts.length - alerts.length;
  const unlistedCount = heldCount - latestAlerts.length;

  function openApp(): void {
    const installedPackage = getInstalledPackage(packageName, dialerPackage);
    if (installedPackage !== null && device.openApp(installedPackage)) return;
    showToast({ message: t('schedule.missed.openFailed', { label }), tone: 'danger' });
  }

  return (
    <Card>
      <ListRow
        leading={<AppIcon packageName={packageName} />}
        title={label}
        titleLineCount={2}
        subtitle={t('schedule.missed.alertCount', { count: heldCount })}
        actions={
          <PillButton
            icon="open-outline"
            label={t('schedule.missed.open')}
            accessibilityLabel={t('schedule.missed.openLabel', { label })}
            onPress={openApp}
          />
        }
      />
      <View style={styles.lines}>
        {alerts.map((alert, index) => (
          <HeldAlertLine key={index} alert={alert} now={now} />
        ))}
      </View>
      {collapsedCount > 0 && (
        <Button
          variant="text"
          label={t('schedule.missed.showMore', { count: collapsedCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && unlistedCount > 0 && (
        <Button
          variant="text"
          label={t('schedule.missed.earlier', { count: unlistedCount })}
          onPress={() => router.dismissTo('/activity')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 10, padding: SIZES.rowPadding },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  reason: { marginLeft: 'auto' },
});
