import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import CareDetails from '@components/alerts/CareDetails';
import { Button, FontScaleLimit, FullScreenOverlay } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useWakeLock } from '@hooks/useWakeLock';
import { maxWidths, spacing } from '@theme';
import AlertHero from './AlertHero';
import AlertSwitcher from './AlertSwitcher';
import ResponseButtons from './ResponseButtons';

// On a shorter screen the avatar would push the address out of view.
const MIN_HEIGHT_FOR_AVATAR = { portrait: 780, landscape: 500 };

const FullScreenAlert = ({ alerts, dismissLabel, onDismiss }) => {
  const { t } = useTranslation();
  const { height, isLandscape, hasLargeText } = useLayout();
  const [selectedId, setSelectedId] = useState(null);
  const alert = alerts.find(({ id }) => id === selectedId) ?? alerts[0];
  const orientation = isLandscape ? 'landscape' : 'portrait';
  const hasAvatar =
    height >= MIN_HEIGHT_FOR_AVATAR[orientation] && !hasLargeText;
  const columnStyle = isLandscape && styles.column;
  useWakeLock();

  // Pins the alert on screen, so that a new one cannot replace it under the user's finger.
  if (alert.id !== selectedId) {
    setSelectedId(alert.id);
  }

  return (
    <FullScreenOverlay
      gradient={alert.kind === 'emergency' ? 'emergency' : 'call'}
      aria-label={t(`alerts.kind.${alert.kind}`)}
      testID="full-screen-alert"
    >
      <SafeAreaView style={[styles.frame, !hasAvatar && styles.denseFrame]}>
        {alerts.length > 1 && (
          <FontScaleLimit>
            <AlertSwitcher
              alerts={alerts}
              selectedId={alert.id}
              onSelect={setSelectedId}
            />
          </FontScaleLimit>
        )}
        <ScrollView
          contentContainerStyle={[styles.content, isLandscape && styles.row]}
        >
          <AlertHero
            alert={alert}
            hasAvatar={hasAvatar}
            style={[styles.hero, columnStyle]}
          />
          <View style={columnStyle}>
            <CareDetails patientId={alert.patientId} isOnDark />
          </View>
        </ScrollView>
        <View
          key={alert.id}
          style={[styles.actions, isLandscape && styles.row]}
        >
          <FontScaleLimit>
            <ResponseButtons alert={alert} isOnDark style={columnStyle} />
            <View style={columnStyle}>
              <Button
                label={dismissLabel}
                variant="textOnDark"
                size="small"
                onPress={onDismiss}
              />
            </View>
          </FontScaleLimit>
        </View>
      </SafeAreaView>
    </FullScreenOverlay>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    flex: 1,
    gap: spacing.lg,
    maxWidth: maxWidths.wide,
    paddingVertical: spacing.md,
    width: '100%',
  },
  denseFrame: { gap: spacing.sm, paddingVertical: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg },
  hero: { flexGrow: 1 },
  actions: {
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    rowGap: spacing.sm,
  },
  row: { alignItems: 'center', flexDirection: 'row' },
  column: { flex: 1 },
});

export default FullScreenAlert;
