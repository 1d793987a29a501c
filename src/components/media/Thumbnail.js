import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/ui';
import { colors, radii, spacing } from '@theme';
import MediaImage from './MediaImage';

/** A cropped image over a placeholder. `style` gives its size and corners. */
const Thumbnail = ({ url, isVideo = false, style }) => (
  <View style={[styles.frame, isVideo && styles.videoFrame, style]}>
    {!isVideo && <Icon name="image-outline" size={28} color="accent" />}
    <MediaImage url={url} style={StyleSheet.absoluteFill} />
    {isVideo && (
      <View style={styles.playBadge}>
        <Icon name="play" size={28} color="onDark" />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  videoFrame: { backgroundColor: colors.primary },
  playBadge: {
    backgroundColor: colors.scrim,
    borderRadius: radii.pill,
    padding: spacing.sm,
  },
});

export default Thumbnail;
