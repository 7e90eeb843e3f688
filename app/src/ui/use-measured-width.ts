import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that receives `onLayout`, or null until it has been measured. */
export function useMeasuredWidth() {
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another one measures as 0 wide.
    if (layout.width > 0) setMeasuredWidth(layout.width);
  }

  return { measuredWidth, onLayout };
}
