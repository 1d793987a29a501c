import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, ListRow } from '@components/ui';
import { radii, spacing } from '@theme';

const RingtoneRow = ({
  name,
  subtitle,
  isSelected,
  isPlaying,
  onSelect,
  onTogglePreview,
  onRemove,
}) => {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={name}
        subtitle={subtitle}
        leading={
          isSelected ? (
            <Icon name="check-circle" color="primary" />
          ) : (
            <Icon name="circle-outline" color="inputBorder" />
          )
        }
        hasChevron={false}
        onPress={onSelect}
        style={styles.choice}
      />
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          label={t('media.ringtones.remove', { name })}
          variant="muted"
          onPress={onRemove}
        />
      )}
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        label={
          isPlaying
            ? t('media.ringtones.stop', { name })
            : t('media.ringtones.play', { name })
        }
        variant={isPlaying ? 'primary' : 'tinted'}
        onPress={onTogglePreview}
        style={styles.preview}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.md },
  choice: { flex: 1, paddingRight: 0 },
  preview: { borderRadius: radii.pill },
});

export default RingtoneRow;
