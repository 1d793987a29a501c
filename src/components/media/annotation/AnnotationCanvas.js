import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { useControllers } from '@hooks/useControllers';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { colors } from '@theme';
import MediaImage from '../MediaImage';
import { buildPathData, fitSize, normalizePoint } from './geometry';

// As a fraction of the image's diagonal.
const STROKE_WIDTH = 0.009;
const OUTLINE_SCALE = 1.5;

/** The white outline keeps a stroke visible on any background. */
const StrokePath = memo(({ stroke, width, height }) => {
  const pathData = buildPathData(stroke.points, { width, height });
  const strokeWidth = Math.hypot(width, height) * STROKE_WIDTH;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={pathData}
        stroke={colors.onDark}
        strokeWidth={strokeWidth * OUTLINE_SCALE}
      />
      <Path
        testID="stroke"
        d={pathData}
        stroke={stroke.color}
        strokeWidth={strokeWidth}
      />
    </G>
  );
});

/** `ref` receives the view that holds exactly the image and its strokes. */
const AnnotationCanvas = ({ ref, snapshot, isEditable = true, onLoad }) => {
  const { t } = useTranslation();
  const controller = useControllers().snapshot;
  const [bounds, onLayout] = useMeasuredSize();
  const size = fitSize(snapshot, bounds);

  const drawing = usePanGesture({
    enabled: isEditable && size.width > 0,
    maxPointers: 1,
    minDistance: 1,
    onBegin: touch => controller.beginStroke(normalizePoint(touch, size)),
    onUpdate: touch => controller.extendStroke(normalizePoint(touch, size)),
  });

  return (
    <View testID="annotation-bounds" onLayout={onLayout} style={styles.bounds}>
      <GestureDetector gesture={drawing}>
        <View
          accessible
          role="img"
          aria-label={t('media.snapshot.canvas')}
          collapsable={false}
          style={size}
        >
          <View ref={ref} collapsable={false} style={styles.canvas}>
            <MediaImage
              url={snapshot.imageUrl}
              fallback={
                <ActivityIndicator size="large" color={colors.accent} />
              }
              fadeDuration={0}
              onLoad={onLoad}
              style={StyleSheet.absoluteFill}
            />
            <Svg {...size} style={StyleSheet.absoluteFill}>
              {snapshot.strokes.map(stroke => (
                <StrokePath key={stroke.id} stroke={stroke} {...size} />
              ))}
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  bounds: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  canvas: {
    backgroundColor: colors.darkSurface,
    flex: 1,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default AnnotationCanvas;
