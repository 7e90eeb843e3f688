import { useState } from 'react';

/** Returns `value`, or its last defined value while it is undefined. `value` must be stable between renders. */
export function useLastDefined<Value extends object>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
