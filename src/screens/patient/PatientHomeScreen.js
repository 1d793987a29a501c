import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import EmergencyNotice from '@components/alerts/EmergencyNotice';
import Clock from '@components/clock/Clock';
import FamilyMessageBanner from '@components/media/FamilyMessageBanner';
import FamilyVideoStage from '@components/media/FamilyVideoStage';
import PatientPhoneButton, {
  PHONE_BUTTON_MIN_HEIGHT,
} from '@components/PatientPhoneButton';
import { GradientBackground, Touchable, Typography } from '@components/ui';
import { useBackHandler } from '@hooks/useBackHandler';
import { useControllers } from '@hooks/useControllers';
import { useDialableNumber } from '@hooks/useDialableNumber';
import { useNow } from '@hooks/useNow';
import { usePatientLayout } from '@hooks/usePatientLayout';
import { useWakeLock } from '@hooks/useWakeLock';
import { useIsConnected } from '@store/connectionStore';
import { useCurrentMember } from '@store/sessionStore';
import { colors, radii, spacing } from '@theme';
import { getDayPeriod } from '@utils/time';
import CallButton from './components/CallButton';
import DeviceNotice from './components/DeviceNotice';
import { useReturnHome } from './useReturnHome';
import { useSetupGesture } from './useSetupGesture';

const PatientHomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { call } = useControllers();
  const { clockStyle } = useCurrentMember();
  const { isCompact, isLandscape, padding } = usePatientLayout();
  const isConnected = useIsConnected();
  const dialableNumber = useDialableNumber();
  const isFocused = useIsFocused();
  const isDimmed = getDayPeriod(useNow()) === 'night';
  const gesture = useSetupGesture(() => navigation.navigate('PatientSetup'));
  const buttonStyle = isLandscape
    ? styles.landscapeButton
    : styles.portraitButton;

  useWakeLock();
  useBackHandler(isFocused);
  useReturnHome(navigation, isFocused);

  return (
    <View style={[styles.screen, isCompact && styles.compactScreen, padding]}>
      {isFocused && isDimmed && <StatusBar barStyle="light-content" />}
      <GradientBackground gradient={isDimmed ? 'night' : 'day'} />
      <View style={isLandscape ? styles.landscapeMain : styles.portraitMain}>
        <Touchable
          accessibilityHint={t('patient.home.clockHint')}
          isOnDark={isDimmed}
          onFocus={gesture.handleFocus}
          onPress={gesture.handlePress}
          style={styles.clock}
          testID="patient-clock"
        >
          <Clock
            clockStyle={clockStyle}
            isDimmed={isDimmed}
            align={isLandscape ? 'flex-start' : 'center'}
          />
          <FamilyVideoStage isDimmed={isDimmed} />
          {gesture.isHintVisible && (
            <View style={styles.hint}>
              <Typography variant="patientLabel" color="onDark" align="center">
                {t('patient.home.setupHint', { count: gesture.remainingCount })}
              </Typography>
            </View>
          )}
        </Touchable>
        {dialableNumber ? (
          <PatientPhoneButton
            phoneNumber={dialableNumber}
            style={buttonStyle}
          />
        ) : (
          <CallButton
            disabled={!isConnected}
            hasPreferredFocus={isFocused && !gesture.isActive}
            isOnDark={isDimmed}
            onPress={() => call.startBroadcast()}
            style={buttonStyle}
          />
        )}
      </View>
      <ScrollView
        focusable={false}
        // Android focuses a ScrollView regardless; the gesture's timeout returns focus to Call.
        onFocus={gesture.handleFocus}
        style={[styles.notices, isLandscape && styles.landscapeNotices]}
        contentContainerStyle={styles.noticeContent}
      >
        <EmergencyNotice />
        <DeviceNotice isDimmed={isDimmed} />
        <FamilyMessageBanner isDimmed={isDimmed} />
      </ScrollView>
    </View>
  );
};

const CALL_BUTTON_SIZE = 288;
const MIN_CLOCK_HEIGHT = 120;

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.xxl },
  compactScreen: { gap: spacing.md },
  landscapeMain: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.huge,
  },
  portraitMain: {
    flex: 1,
    gap: spacing.lg,
    minHeight: MIN_CLOCK_HEIGHT + spacing.lg + PHONE_BUTTON_MIN_HEIGHT,
  },
  clock: { alignSelf: 'stretch', borderRadius: radii.xxl, flex: 3 },
  landscapeButton: {
    height: '100%',
    maxHeight: CALL_BUTTON_SIZE,
    maxWidth: '42%',
    width: CALL_BUTTON_SIZE,
  },
  portraitButton: { flex: 2.4, maxHeight: CALL_BUTTON_SIZE },
  hint: {
    alignSelf: 'center',
    backgroundColor: colors.darkSurface,
    borderRadius: radii.xl,
    bottom: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    position: 'absolute',
  },
  notices: { flexGrow: 0, flexShrink: 1 },
  landscapeNotices: { maxHeight: '58%' },
  noticeContent: { gap: spacing.md },
});

export default PatientHomeScreen;
