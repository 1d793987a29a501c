import { useWindowDimensions, View } from 'react-native';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { typography } from '@theme';
import { estimateLongestWordEm, preventWordBreaks } from '@utils/lineBreaks';
import Typography, { useMaxFontScale } from './Typography';

// Leaves room for the platform's rounding of the font size.
const MAX_LINE_FRACTION = 0.97;

/** Undoes as much of the system's `fontScale` as a word of `wordEm` needs to fit on one line. */
const FittedText = ({ wordEm, fontScale, variant, ...textProps }) => {
  const [{ width }, onLayout] = useMeasuredSize();
  const { fontSize, lineHeight } = typography[variant];
  const systemScale = Math.min(fontScale, useMaxFontScale(variant));
  const fittedScale = (width * MAX_LINE_FRACTION) / (wordEm * fontSize);
  const isTooWide = width > 0 && fittedScale < systemScale;
  const ratio = isTooWide ? Math.max(1, fittedScale) / systemScale : 1;

  return (
    <View onLayout={onLayout}>
      <Typography
        variant={variant}
        style={{ fontSize: fontSize * ratio, lineHeight: lineHeight * ratio }}
        {...textProps}
      />
    </View>
  );
};

/** A person's name that wraps only between its words. Its parent must stretch it to the available width. */
const NameText = ({ name, ...textProps }) => {
  const { fontScale } = useWindowDimensions();
  const text = preventWordBreaks(name);
  return fontScale > 1 ? (
    <FittedText
      aria-label={name}
      wordEm={estimateLongestWordEm(name)}
      fontScale={fontScale}
      {...textProps}
    >
      {text}
    </FittedText>
  ) : (
    <Typography aria-label={name} {...textProps}>
      {text}
    </Typography>
  );
};

export default NameText;
