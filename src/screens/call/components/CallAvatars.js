import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, PulseRings } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { colors, radii, spacing } from '@theme';

const MAX_AVATAR_SIZE = 148;
export const BADGES = {
  away: {
    icon: 'account-clock',
    background: colors.warningBright,
    foreground: colors.text,
  },
  missed: {
    icon: 'phone-missed',
    background: colors.warningBright,
    foreground: colors.text,
  },
  disconnected: {
    icon: 'phone-off',
    background: colors.dangerBright,
    foreground: colors.onDark,
  },
  ended: {
    icon: 'phone-hangup',
    background: colors.onDarkDimmed,
    foreground: colors.text,
  },
  answered: {
    icon: 'check-bold',
    background: colors.successBorder,
    foreground: colors.success,
  },
  held: { icon: 'pause', background: colors.held, foreground: colors.onDark },
};

function useAvatarSize(avatarCount) {
  const { width, height, isCompact, isLandscape } = useLayout();
  const rowWidth = isCompact && isLandscape ? width * 0.45 : width;
  return Math.round(
    Math.min(
      MAX_AVATAR_SIZE,
      height * (isLandscape ? 0.21 : 0.175),
      (rowWidth * 0.55) / avatarCount,
    ),
  );
}

const BadgedAvatar = ({ member, size, badge }) => {
  const { icon, background, foreground } = BADGES[badge];
  const badgeSize = Math.round(size * 0.42);
  return (
    <View style={styles.badgedAvatar}>
      <Avatar member={member} size={size} />
      <View
        testID={`${badge}-icon`}
        style={[
          styles.badge,
          { backgroundColor: background, height: badgeSize, width: badgeSize },
        ]}
      >
        <Icon name={icon} size={badgeSize * 0.52} color={foreground} />
      </View>
    </View>
  );
};

/** The avatars of `members`, each with `badge` (a key of BADGES), or pulsing if there is no badge. */
const CallAvatars = ({ members, badge }) => {
  const size = useAvatarSize(members.length);
  return (
    <View style={styles.row}>
      {members.map((member, index) =>
        badge ? (
          <BadgedAvatar key={index} member={member} size={size} badge={badge} />
        ) : (
          <PulseRings key={index} size={size}>
            <Avatar member={member} size={size} />
          </PulseRings>
        ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  badgedAvatar: { margin: spacing.md },
  badge: {
    alignItems: 'center',
    borderColor: colors.darkBackground,
    borderRadius: radii.pill,
    borderWidth: 4,
    bottom: -spacing.sm,
    justifyContent: 'center',
    position: 'absolute',
    right: -spacing.sm,
  },
});

export default CallAvatars;
