/** Removes `toggledValue` if it is selected, and appends it otherwise. */
export function toggleValue<Value>(selectedValues: Value[], toggledValue: Value): Value[] {
  return selectedValues.includes(toggledValue)
    ? selectedValues.filter((value) => value !== toggledValue)
    : [...selectedValues, toggledValue];
}
