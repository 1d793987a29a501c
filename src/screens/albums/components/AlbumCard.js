import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Thumbnail from '@components/media/Thumbnail';
import { Card, Icon, Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';
import { getShortName } from '@utils/names';
import { formatDay } from '@utils/time';

const AlbumCard = ({ album, showsPatient, onPress }) => {
  const { t } = useTranslation();
  const details = [
    t('media.albums.photoCount', { count: album.photoCount }),
    showsPatient ? getShortName(album.patientName) : formatDay(album.updatedAt),
  ];

  return (
    <Card onPress={onPress} focusStyle={styles.focused} style={styles.card}>
      {album.photoCount > 0 ? (
        <Thumbnail url={album.coverUrl} style={styles.cover} />
      ) : (
        <View style={[styles.cover, styles.emptyCover]}>
          <Icon name="camera-plus" size={32} color="primary" />
          <Typography variant="label" color="primary" align="center">
            {t('media.albums.addFirstPhoto')}
          </Typography>
        </View>
      )}
      <View style={styles.texts}>
        <Typography variant="subheading" numberOfLines={3}>
          {album.title}
        </Typography>
        <Typography variant="small" color="textMuted" numberOfLines={2}>
          {details.join(' · ')}
        </Typography>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 6 },
  focused: { outlineOffset: 0 },
  cover: { aspectRatio: 1.15, borderRadius: radii.md },
  emptyCover: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    gap: spacing.xs,
    justifyContent: 'center',
  },
  texts: { padding: spacing.sm },
});

export default AlbumCard;
