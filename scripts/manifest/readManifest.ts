import { AndroidConfig } from 'expo/config-plugins';

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];
const COMPONENT_TAGS = ['activity', 'activity-alias', 'service', 'receiver', 'provider'];

interface XmlElement {
  $: Record<string, string | undefined>;
  'intent-filter'?: unknown[];
}

export interface Declaration {
  kind: 'permission' | 'component';
  /** The permission's name, or the component's fully qualified class name. */
  name: string;
  isExported: boolean;
  /** It has `tools:node="remove"`. */
  isRemovalMarker: boolean;
}

function findElements(parent: object, tags: string[]): XmlElement[] {
  return tags.flatMap((tag) => (parent as Record<string, XmlElement[]>)[tag] ?? []);
}

function parseElement(
  kind: Declaration['kind'],
  element: XmlElement,
  namespace: string,
): Declaration {
  const { 'android:name': name = '', 'android:exported': exported } = element.$;
  return {
    kind,
    name: name.startsWith('.') ? namespace + name : name,
    isExported: exported === undefined ? 'intent-filter' in element : exported === 'true',
    isRemovalMarker: element.$['tools:node'] === 'remove',
  };
}

/** `namespace` qualifies the class names that start with a dot. */
export async function readManifest(
  manifestPath: string,
  namespace: string,
): Promise<Declaration[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const components = findElements(manifest, ['application']).flatMap((application) =>
    findElements(application, COMPONENT_TAGS),
  );
  return [
    ...findElements(manifest, PERMISSION_TAGS).map((element) =>
      parseElement('permission', element, namespace),
    ),
    ...components.map((element) => parseElement('component', element, namespace)),
  ];
}
