import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useControllers } from '@hooks/useControllers';
import { LayerContext } from '@hooks/useIsCovered';
import { useSessionStore } from '@store/sessionStore';
import { colors, spacing } from '@theme';
import { Button, EmptyState, Screen, Typography } from '../ui';

export const RECOVERY_DELAY_MS = 3_000;

const PatientRecovery = () => {
  const { t } = useTranslation();

  return (
    <View style={styles.recovery}>
      <ActivityIndicator size="large" color={colors.accent} />
      <Typography variant="patientTitle" color="onDarkDimmed" align="center">
        {t('common.crash.patient')}
      </Typography>
    </View>
  );
};

/** Staff choose what to do next. A patient's screen restarts by itself, as does an overlay, which sounds the alarm. */
const CrashFallback = ({ onRetry }) => {
  const { t } = useTranslation();
  const { session } = useControllers();
  const { token, member } = useSessionStore();
  const isPatient = member?.role === 'patient';
  const restartsAutomatically = useContext(LayerContext) > 0 || isPatient;

  useEffect(() => {
    if (!restartsAutomatically) {
      return undefined;
    }
    const timer = setTimeout(onRetry, RECOVERY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [onRetry, restartsAutomatically]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {isPatient ? (
        <PatientRecovery />
      ) : (
        <Screen
          width="form"
          footer={
            token && (
              <Button
                label={t('settings.signOut.action')}
                variant="text"
                onPress={() => session.signOut().then(onRetry)}
              />
            )
          }
        >
          <EmptyState
            icon="alert-circle-outline"
            tone="warning"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            actionLabel={t('common.retry')}
            actionIcon="refresh"
            onAction={onRetry}
          />
        </Screen>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  recovery: {
    alignItems: 'center',
    backgroundColor: colors.darkBackground,
    flex: 1,
    gap: spacing.xxl,
    justifyContent: 'center',
    padding: spacing.xxl,
  },
});

export default CrashFallback;
