import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, Screen, showToast } from '@/components/ui';
import { useRuntime } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';

export function StartupFailedScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isOutdated = useAppSelector((state) => state.startup === 'outdated');

  async function retryStartup(): Promise<void> {
    await runtime.start();
    if (runtime.store.getState().startup === 'failed') {
      showToast({ tone: 'danger', message: t('common.startupFailed.retryFailed') });
    }
  }

  if (isOutdated) {
    return (
      <Screen>
        <EmptyState
          icon="arrow-up-circle"
          tone="warning"
          title={t('settings.storage.newerFormat.title')}
          message={t('settings.storage.newerFormat.body')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ErrorState
        title={t('common.startupFailed.title')}
        message={t('common.startupFailed.message')}
        onRetry={() => void retryStartup()}
      />
    </Screen>
  );
}

/** The runtime lives outside React, so a render error stops no alert. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { display } = useRuntime().ports;

  // An error in the first render unmounts the root layout before it can hide the splash screen.
  useEffect(() => display.hideSplashScreen(), [display]);

  return (
    <Screen>
      <ErrorState
        title={t('common.screenFailed.title')}
        message={t('common.screenFailed.message')}
        onRetry={() => void retry()}
      />
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.header')}>
      <EmptyState
        icon="compass"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
