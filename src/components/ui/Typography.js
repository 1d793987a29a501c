import { Text } from 'react-native';
import { colors, typography } from '@theme';

// Patient text starts at twice the usual size, so it needs less system scaling.
const PATIENT_MAX_FONT_SCALE = 1.3;

/** `color` is a key of the theme's `colors`, or a colour value taken from the theme. */
const Typography = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={
      variant.startsWith('patient') ? PATIENT_MAX_FONT_SCALE : undefined
    }
    style={[
      typography[variant],
      { color: colors[color] ?? color, textAlign: align },
      style,
    ]}
    {...textProps}
  />
);

export default Typography;
