import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { useNow } from '@hooks/useNow';
import { colors, spacing, typography } from '@theme';
import {
  formatClockDigits,
  formatDate,
  formatTime,
  formatWeekday,
  getDayPeriod,
} from '@utils/time';
import { Icon, Typography } from '../ui';
import AnalogFace from './AnalogFace';

const PERIOD_ICONS = {
  morning: 'weather-sunny',
  afternoon: 'white-balance-sunny',
  evening: 'weather-sunset',
  night: 'weather-night',
};

const SMALL_CAPTIONS = { period: 'patientLabel', date: 'patientSmall' };
const LARGE_CAPTIONS = { period: 'patientTitle', date: 'patientBody' };
const MIN_AREA_FOR_LARGE_CAPTIONS = { width: 440, height: 230 };

// The width of "00:00" in units of its font size.
const DIGITS_ASPECT_RATIO = 2.7;
const MIN_FACE_SIZE = 48;

const DigitalFace = ({ time, size, isDimmed }) => (
  <Text
    allowFontScaling={false}
    style={[
      styles.digits,
      isDimmed && styles.dimmedDigits,
      { fontSize: size, letterSpacing: size * -0.02, lineHeight: size },
    ]}
  >
    {formatClockDigits(time)}
  </Text>
);

/** The patient's clock, as large as its flex parent allows. `align` is a value of `alignItems`. */
const Clock = ({ clockStyle, isDimmed = false, align = 'center' }) => {
  const { t } = useTranslation();
  const now = useNow();
  const [area, onLayout] = useMeasuredSize();

  const period = getDayPeriod(now);
  const periodText = t(`patient.period.${period}`, {
    weekday: formatWeekday(now),
  });
  const hasDate = clockStyle === 'digitalDate';
  const isAnalog = clockStyle === 'analog';
  const Face = isAnalog ? AnalogFace : DigitalFace;
  const alignItems = isAnalog ? 'center' : align;

  const isLarge =
    area.width >= MIN_AREA_FOR_LARGE_CAPTIONS.width &&
    area.height >= MIN_AREA_FOR_LARGE_CAPTIONS.height;
  const captions = isLarge ? LARGE_CAPTIONS : SMALL_CAPTIONS;
  const captionHeight =
    typography[captions.period].lineHeight +
    spacing.sm +
    (hasDate ? typography[captions.date].lineHeight : 0);
  const maxFaceSize = Math.min(
    area.height - captionHeight,
    area.width / (isAnalog ? 1 : DIGITS_ASPECT_RATIO),
  );

  return (
    <View
      accessible
      role="timer"
      aria-label={`${periodText}, ${formatTime(now)}, ${formatDate(now)}`}
      onLayout={onLayout}
      style={styles.area}
    >
      <View style={[StyleSheet.absoluteFill, styles.content, { alignItems }]}>
        <View style={styles.period}>
          <Icon
            name={PERIOD_ICONS[period]}
            size={typography[captions.period].fontSize + spacing.xs}
            color={isDimmed ? 'accent' : 'primaryDark'}
          />
          <Typography
            variant={captions.period}
            color={isDimmed ? 'accent' : 'primaryDark'}
            allowFontScaling={false}
          >
            {periodText}
          </Typography>
        </View>
        <Face
          time={now}
          size={Math.max(maxFaceSize, MIN_FACE_SIZE)}
          isDimmed={isDimmed}
        />
        {hasDate && (
          <Typography
            variant={captions.date}
            color={isDimmed ? 'onDarkMuted' : 'text'}
            allowFontScaling={false}
          >
            {formatDate(now)}
          </Typography>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { alignSelf: 'stretch', flex: 1 },
  content: { justifyContent: 'center' },
  period: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  digits: {
    color: colors.text,
    fontVariant: ['tabular-nums'],
    fontWeight: '500',
    includeFontPadding: false,
  },
  dimmedDigits: { color: colors.onDarkDimmed },
});

export default Clock;
