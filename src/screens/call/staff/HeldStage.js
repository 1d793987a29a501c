import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Typography } from '@components/ui';
import { colors, spacing } from '@theme';
import { formatShortNames } from '@utils/callText';
import CallAvatars from '../components/CallAvatars';
import CallHeading from '../components/CallHeading';

/** Replaces the tiles while the call is on hold, by this member or by another. */
const HeldStage = ({ call }) => {
  const { t } = useTranslation();
  const members = call.isHolding
    ? call.joinedOthers
    : call.joinedOthers.filter(other => other.isHolding);
  const textValues = { name: formatShortNames(members), count: members.length };

  return (
    <ScrollView style={styles.stage} contentContainerStyle={styles.content}>
      <CallAvatars members={members} badge="held" />
      <CallHeading
        text={t(
          call.isHolding ? 'calls.hold.holdingTitle' : 'calls.hold.heldTitle',
          textValues,
        )}
        variant="titleSmall"
      />
      <Typography color="onDarkMuted" align="center">
        {t('calls.hold.message')}
      </Typography>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.darkSurface, flex: 1 },
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.xxl,
    paddingTop: spacing.huge,
  },
});

export default HeldStage;
