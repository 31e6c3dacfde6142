import { useEffect, useState } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import type { AlertDevice } from '@/ports/alertDevice';

type IconUris = Map<string, string | null>;

const iconUrisByDevice = new WeakMap<AlertDevice, IconUris>();

function getIconUris(device: AlertDevice): IconUris {
  const iconUris = iconUrisByDevice.get(device) ?? new Map<string, string | null>();
  iconUrisByDevice.set(device, iconUris);
  return iconUris;
}

/** Undefined while the icon loads, and null when the package has none. */
export function useAppIconUri(packageName: string): string | null | undefined {
  const { device } = useRuntime().ports;
  const [uri, setUri] = useState(() => getIconUris(device).get(packageName));

  useEffect(() => {
    if (uri !== undefined) return;
    device.getAppIconUri(packageName).then(
      (loadedUri) => {
        getIconUris(device).set(packageName, loadedUri);
        setUri(loadedUri);
      },
      () => setUri(null),
    );
  }, [device, packageName, uri]);

  return uri;
}
