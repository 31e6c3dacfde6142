import { useState } from 'react';

interface InvalidFields {
  isValid: boolean;
  /** Returns the `onValidityChange` callback for one SliderRow. */
  trackField(name: string): (isValid: boolean) => void;
}

export function useInvalidFields(): InvalidFields {
  const [invalidNames, setInvalidNames] = useState<string[]>([]);
  return {
    isValid: invalidNames.length === 0,
    trackField: (name) => (isValid) =>
      setInvalidNames((names) =>
        isValid ? names.filter((other) => other !== name) : [...names, name],
      ),
  };
}
