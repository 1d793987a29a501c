import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useMeasuredSize } from '@hooks/useMeasuredSize';

const IDENTITY = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;
const SWIPE_DISTANCE = 60;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Zooms by pinch or double tap. While not zoomed, a swipe calls `onSwipe` with 1 (next) or -1. */
const ZoomableView = ({ onSwipe, children }) => {
  const [size, onLayout] = useMeasuredSize();
  const [zoom, setZoom] = useState(IDENTITY);

  const constrainZoom = ({ scale, x, y }) => {
    const maxX = (size.width * (scale - 1)) / 2;
    const maxY = (size.height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) =>
      setZoom(current =>
        constrainZoom({
          ...current,
          scale: clamp(current.scale * scaleChange, 1, MAX_SCALE),
        }),
      ),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) =>
      setZoom(({ scale, x, y }) =>
        scale === 1
          ? { scale, x: x + changeX, y }
          : constrainZoom({ scale, x: x + changeX, y: y + changeY }),
      ),
    onDeactivate: ({ translationX }) => {
      setZoom(constrainZoom);
      if (zoom.scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () =>
      setZoom(({ scale }) =>
        scale === 1 ? { ...IDENTITY, scale: DOUBLE_TAP_SCALE } : IDENTITY,
      ),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transform = [
    { translateX: zoom.x },
    { translateY: zoom.y },
    { scale: zoom.scale },
  ];

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.frame}>
        <View style={[styles.content, { transform }]}>{children}</View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});

export default ZoomableView;
