import moment from 'moment';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { colors } from '@theme';

const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);
const NUMERAL_RADIUS = 0.345;
const NUMERAL_BOX = 0.18;
// A smaller face has room for legible numerals only at the quarters.
const MIN_SIZE_FOR_ALL_NUMERALS = 220;

const DAY_PALETTE = {
  face: colors.surface,
  rim: colors.primary,
  marks: colors.text,
};
const NIGHT_PALETTE = {
  face: colors.darkSurface,
  rim: colors.accent,
  marks: colors.onDarkDimmed,
};

/** Returns each hand's angle in degrees, clockwise from 12. */
export const getHandAngles = time => {
  const minutes = moment(time).minute();
  return {
    hour: (moment(time).hour() % 12) * 30 + minutes / 2,
    minute: minutes * 6,
  };
};

const Spoke = ({ angle, from, to, width, color }) => (
  <Line
    x1={0}
    y1={-from}
    x2={0}
    y2={-to}
    stroke={color}
    strokeLinecap="round"
    strokeWidth={width}
    transform={`rotate(${angle})`}
  />
);

const getNumeralStyle = (hour, size) => {
  const angle = (hour * Math.PI) / 6;
  return {
    fontSize: size * (size < MIN_SIZE_FOR_ALL_NUMERALS ? 0.135 : 0.11),
    left: size * (0.5 + NUMERAL_RADIUS * Math.sin(angle) - NUMERAL_BOX / 2),
    lineHeight: size * NUMERAL_BOX,
    top: size * (0.5 - NUMERAL_RADIUS * Math.cos(angle) - NUMERAL_BOX / 2),
    width: size * NUMERAL_BOX,
  };
};

const AnalogFace = ({ time, size, isDimmed }) => {
  const palette = isDimmed ? NIGHT_PALETTE : DAY_PALETTE;
  const angles = getHandAngles(time);
  const numerals = HOURS.filter(
    hour => size >= MIN_SIZE_FOR_ALL_NUMERALS || hour % 3 === 0,
  );

  return (
    <View>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle
          r={97}
          fill={palette.face}
          stroke={palette.rim}
          strokeWidth={5}
        />
        {HOURS.map(hour => (
          <Spoke
            key={hour}
            angle={hour * 30}
            from={86}
            to={90}
            width={2}
            color={palette.rim}
          />
        ))}
        <Spoke
          angle={angles.hour}
          from={0}
          to={38}
          width={8}
          color={palette.marks}
        />
        <Spoke
          angle={angles.minute}
          from={0}
          to={56}
          width={5}
          color={palette.rim}
        />
        <Circle r={6.5} fill={palette.rim} />
      </Svg>
      {numerals.map(hour => (
        <Text
          key={hour}
          allowFontScaling={false}
          style={[
            styles.numeral,
            { color: palette.marks },
            getNumeralStyle(hour, size),
          ]}
        >
          {hour}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  numeral: { fontWeight: '500', position: 'absolute', textAlign: 'center' },
});

export default AnalogFace;
