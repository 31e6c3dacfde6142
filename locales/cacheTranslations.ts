import type { TFunction } from 'i18next';

const MAX_CACHE_SIZE = 500;

/**
 * Each alert asks for the same few sentences, and i18next resolves and interpolates them afresh
 * every time. The cache is valid because the language never changes within a process.
 */
export function cacheTranslations(t: TFunction): TFunction {
  const translate = t as (key: string, values?: object) => string;
  const textsByRequest = new Map<string, string>();

  function getText(key: string, values?: object): string {
    const request = values ? key + JSON.stringify(values) : key;
    let text = textsByRequest.get(request);
    if (text === undefined) {
      if (textsByRequest.size >= MAX_CACHE_SIZE) textsByRequest.clear();
      text = translate(key, values);
      textsByRequest.set(request, text);
    }
    return text;
  }

  return getText as TFunction;
}
