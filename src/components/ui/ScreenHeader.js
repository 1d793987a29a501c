import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { sizes, spacing } from '@theme';
import FontScaleLimit from './FontScaleLimit';
import IconButton from './IconButton';
import Typography from './Typography';

/** The height with a title of one line, in a window that is not short. */
export const HEADER_HEIGHT = spacing.lg + sizes.touchTarget + spacing.sm;

const ScreenHeader = ({ title, eyebrow, actions, onBack, style }) => {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  return (
    <View style={[styles.header, isShort && styles.shortHeader, style]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          variant="plain"
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.titles}>
        <FontScaleLimit>
          {eyebrow ? (
            <Typography variant="overline" color="primary" numberOfLines={1}>
              {eyebrow}
            </Typography>
          ) : null}
          {title ? (
            <Typography
              role="heading"
              variant={onBack ? 'titleSmall' : 'title'}
              numberOfLines={2}
            >
              {title}
            </Typography>
          ) : null}
        </FontScaleLimit>
      </View>
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingTop: spacing.lg,
  },
  shortHeader: { paddingBottom: 0, paddingTop: spacing.sm },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});

export default ScreenHeader;
