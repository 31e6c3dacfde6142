import { useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import type { InstalledApp } from '@/ports/alertDevice';

interface InstalledApps {
  status: 'loading' | 'ready' | 'failed';
  apps: InstalledApp[];
}

const LOADING: InstalledApps = { status: 'loading', apps: [] };

export function useInstalledApps(): InstalledApps & { reload(): void } {
  const { device } = useRuntime().ports;
  const [result, setResult] = useState(LOADING);

  useEffect(() => {
    if (result.status !== 'loading') return;
    device.listInstalledApps().then(
      (apps) => setResult({ status: 'ready', apps }),
      () => setResult({ status: 'failed', apps: [] }),
    );
  }, [device, result.status]);

  return { ...result, reload: () => setResult(LOADING) };
}
