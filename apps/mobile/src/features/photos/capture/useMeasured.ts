import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ViewSize } from '../../../platform/camera';

/** A view's size, null until it has one, and the `onLayout` that keeps it. */
export function useMeasured(): [ViewSize | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<ViewSize | null>(null);
  return [
    size,
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }) => {
      if (width > 0 && height > 0) setSize({ width, height });
    },
  ];
}
