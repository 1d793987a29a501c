import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Typography } from '@components/ui';
import { colors, radii } from '@theme';

/** `onStep` receives 1 for the next photo and -1 for the previous one. */
const PhotoStepper = ({ index, photoCount, onStep }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-left"
        label={t('media.photos.previous')}
        variant="translucent"
        disabled={index === 0}
        onPress={() => onStep(-1)}
        style={styles.step}
      />
      <Typography variant="label" color="onDark" aria-live="polite">
        {t('media.photos.position', { number: index + 1, photoCount })}
      </Typography>
      <IconButton
        icon="chevron-right"
        label={t('media.photos.next')}
        variant="translucent"
        disabled={index === photoCount - 1}
        onPress={() => onStep(1)}
        style={styles.step}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    backgroundColor: colors.darkSurface,
    borderRadius: radii.pill,
    flexDirection: 'row',
  },
  step: { backgroundColor: colors.transparent, borderRadius: radii.pill },
});

export default PhotoStepper;
