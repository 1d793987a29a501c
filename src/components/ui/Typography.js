import { useContext } from 'react';
import { Text } from 'react-native';
import { colors, typography } from '@theme';
import { FontScaleLimitContext } from './FontScaleLimit';

// Patient text starts at twice the usual size, so it needs less system scaling.
const PATIENT_MAX_FONT_SCALE = 1.3;
// Body text can double. Headings stop at this size, so that a long word still fits a phone's width.
const MAX_STAFF_FONT_SIZE = 34;

const getMaxFontScale = variant =>
  variant.startsWith('patient')
    ? PATIENT_MAX_FONT_SCALE
    : MAX_STAFF_FONT_SIZE / typography[variant].fontSize;

/** `color` is a key of the theme's `colors`, or a colour value taken from the theme. */
const Typography = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const fontScaleLimit = useContext(FontScaleLimitContext);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(getMaxFontScale(variant), fontScaleLimit)}
      style={[
        typography[variant],
        { color: colors[color] ?? color, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

export default Typography;
