import { StyleSheet, View } from 'react-native';
import { spacing } from '@theme';
import RemoteTile from './RemoteTile';

/** The other parties, split top and bottom in every orientation. `bottomLabelStyle` applies to the lowest tile. */
const RemoteTiles = ({ call, isLarge, labelStyle, bottomLabelStyle }) => {
  const participants = [...call.joinedOthers, ...call.ringingOthers];
  return (
    <View style={styles.tiles}>
      {participants.map(participant => (
        <RemoteTile
          key={participant.memberId}
          call={call}
          participant={participant}
          isLarge={isLarge}
          labelStyle={[
            labelStyle,
            participant === participants.at(-1) && bottomLabelStyle,
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flex: 1, gap: spacing.xxs },
});

export default RemoteTiles;
