import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Thumbnail from '@components/media/Thumbnail';
import { Card, Typography } from '@components/ui';
import { radii, spacing } from '@theme';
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
      <Thumbnail url={album.coverUrl} style={styles.cover} />
      <View style={styles.texts}>
        <Typography variant="subheading" numberOfLines={2}>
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
  texts: { padding: spacing.sm },
});

export default AlbumCard;
