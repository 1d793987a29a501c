import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useDeviceSummary } from '@api/services/devices';
import {
  Button,
  Card,
  IconButton,
  ProgressBar,
  Typography,
} from '@components/ui';
import { setPreference, usePreferenceStore } from '@store/preferenceStore';
import { colors, spacing } from '@theme';
import { getNextSetupStep, SETUP_STEPS } from '../setupSteps';

/** Leads a new admin, one step at a time, to a successful test press and a saved address. */
const SetupGuide = ({ groupId, members }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deviceSummary = useDeviceSummary().data;
  const isHidden = usePreferenceStore(
    state => state.hiddenGuideGroupId === groupId,
  );
  const step = deviceSummary && getNextSetupStep(members, deviceSummary);

  if (!step || isHidden) {
    return null;
  }
  const completedCount = SETUP_STEPS.indexOf(step.name);
  const progressLabel = t('people.guide.progress', {
    step: completedCount + 1,
    total: SETUP_STEPS.length,
  });

  return (
    <Card tone="primary">
      <View>
        <Typography
          variant="overline"
          color="primary"
          style={styles.progressLabel}
        >
          {progressLabel}
        </Typography>
        <Typography>{t(`people.guide.${step.name}.reason`)}</Typography>
      </View>
      <ProgressBar
        label={progressLabel}
        progress={completedCount / SETUP_STEPS.length}
        style={styles.progressTrack}
      />
      <Button
        label={t(`people.guide.${step.name}.action`)}
        size="small"
        onPress={() => navigation.navigate(step.routeName, step.params)}
      />
      <IconButton
        icon="close"
        label={t('people.guide.hide')}
        variant="muted"
        onPress={() => setPreference('hiddenGuideGroupId', groupId)}
        style={styles.hideButton}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  progressLabel: { marginBottom: spacing.sm, marginRight: spacing.xxxl },
  progressTrack: { backgroundColor: colors.primaryBorder },
  hideButton: { position: 'absolute', right: 0, top: 0 },
});

export default SetupGuide;
