import { useRef } from 'react';

import { pickChangedValues } from '../utils/changedValues';

/**
 * Returns a function that picks the values to send for an edit. It compares them with the first
 * `savedValues`, which can change while a form keeps its initial values.
 */
export function useChangeCollector<Values extends object>(
  savedValues: Partial<Values>,
) {
  const initialValues = useRef({ ...savedValues });

  return function collectChanges(values: Values): Partial<Values> {
    const changes = pickChangedValues(initialValues.current, values);
    // A failed request may have stored its fields, so every retry sends them.
    for (const name of Object.keys(changes)) {
      delete initialValues.current[name as keyof Values];
    }
    return changes;
  };
}
