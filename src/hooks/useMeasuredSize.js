import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is zero until the view that takes `onLayout` is laid out. */
export const useMeasuredSize = () => {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [
    size,
    ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  ];
};
