import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, PulseRings } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { colors, radii, spacing } from '@theme';

// The largest diameter in dp, and as a fraction of the window's height in each orientation.
const SIZE_LIMITS = { diameter: 148, portrait: 0.175, landscape: 0.21 };
const LARGE_SIZE_LIMITS = { diameter: 200, portrait: 0.22, landscape: 0.35 };
// The space that an avatar takes, in units of its diameter.
const PULSING_SCALE = 1.5;
const BADGED_SCALE = 1.2;
const MIN_ROW_HEIGHT = 64;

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

function useMaxAvatarSize(avatarCount, limits) {
  const { width, height, isCompact, isLandscape } = useLayout();
  const rowWidth = isCompact && isLandscape ? width * 0.45 : width;
  return Math.min(
    limits.diameter,
    height * (isLandscape ? limits.landscape : limits.portrait),
    (rowWidth * 0.55) / avatarCount,
  );
}

const BadgedAvatar = ({ member, size, badge }) => {
  const { icon, background, foreground } = BADGES[badge];
  const badgeSize = Math.round(size * 0.4);
  const overhang = (size * (BADGED_SCALE - 1)) / 2;
  return (
    <View style={{ padding: overhang }}>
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

/**
 * The avatars of `members`, each with `badge` (a key of BADGES), or pulsing if there is no badge.
 * They shrink to the height that their siblings in a column leave free.
 */
const CallAvatars = ({ members, badge, isLarge = false }) => {
  const maxSize = useMaxAvatarSize(
    members.length,
    isLarge ? LARGE_SIZE_LIMITS : SIZE_LIMITS,
  );
  const [{ height }, onLayout] = useMeasuredSize();
  const scale = badge ? BADGED_SCALE : PULSING_SCALE;
  const maxHeight = maxSize * scale;
  const size = Math.round((height || maxHeight) / scale);

  return (
    <View onLayout={onLayout} style={[styles.row, { maxHeight }]}>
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
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    height: MIN_ROW_HEIGHT,
  },
  badge: {
    alignItems: 'center',
    borderColor: colors.darkBackground,
    borderRadius: radii.pill,
    borderWidth: 4,
    bottom: 0,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
  },
});

export default CallAvatars;
