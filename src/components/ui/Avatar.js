import { StyleSheet, Text, View } from 'react-native';
import MediaImage from '@components/media/MediaImage';
import { avatarTones } from '@theme';
import { getInitials } from '@utils/names';

const getAvatarTone = name => {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return avatarTones[checksum % avatarTones.length];
};

/** Shows the member's picture over their initials, which remain while it loads. */
const Avatar = ({ member, size = 46, style }) => {
  const { foreground, background } = getAvatarTone(member.displayName);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          backgroundColor: background,
          borderRadius: size / 2,
          height: size,
          width: size,
        },
        style,
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: foreground, fontSize: size * 0.36 }]}
      >
        {getInitials(member.displayName)}
      </Text>
      {member.avatarUrl ? (
        <MediaImage url={member.avatarUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  initials: { fontWeight: '500' },
});

export default Avatar;
