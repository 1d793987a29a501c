import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable, Typography } from '@components/ui';
import { colors, radii, spacing } from '@theme';

/** Shows `failure`, a result of `useCaptureFailure`. It is a button only if the settings can fix it. */
const PatientCaptureNotice = ({ failure: { icon, summary, openSettings } }) => {
  const { t } = useTranslation();
  const content = (
    <>
      <Icon name={icon} size={32} color="warningBright" />
      <View style={styles.texts}>
        <Typography variant="patientLabel" color="onDark">
          {summary}
        </Typography>
        {openSettings && (
          <Typography variant="patientSmall" color="warningBright">
            {t('common.openSettings')} ›
          </Typography>
        )}
      </View>
    </>
  );

  return openSettings ? (
    <Touchable isOnDark onPress={openSettings} style={styles.notice}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.notice}>{content}</View>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    backgroundColor: colors.darkSurface,
    borderRadius: radii.xxl,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flexShrink: 1 },
});

export default PatientCaptureNotice;
