import { useContext } from 'react';
import { Text } from 'react-native';
import { i18n } from '@i18n';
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

const PARAGRAPH_VARIANTS = ['body', 'small'];

/** Headings, labels and centred text get lines of even length, so that no single word or Japanese character is left on the last. */
const getBreakStrategy = (variant, align, numberOfLines) => {
  const isParagraph =
    PARAGRAPH_VARIANTS.includes(variant) && align !== 'center';
  return isParagraph || numberOfLines === 1 ? 'highQuality' : 'balanced';
};

/** A Japanese system font may have no medium weight, which would make labels look like body text. */
const getFontWeight = variant => {
  const { fontWeight } = typography[variant];
  return fontWeight === '500' && i18n.language === 'ja' ? '700' : fontWeight;
};

export const useMaxFontScale = variant =>
  Math.min(getMaxFontScale(variant), useContext(FontScaleLimitContext));

/** `color` is a key of the theme's `colors`, or a colour value taken from the theme. */
const Typography = ({
  variant = 'body',
  color = 'text',
  align,
  numberOfLines,
  maxFontSizeMultiplier = Infinity,
  style,
  ...textProps
}) => {
  const maxFontScale = useMaxFontScale(variant);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontScale, maxFontSizeMultiplier)}
      numberOfLines={numberOfLines}
      textBreakStrategy={getBreakStrategy(variant, align, numberOfLines)}
      // iOS cannot balance lines. This strategy moves a second word down to a last line of one word.
      lineBreakStrategyIOS="push-out"
      style={[
        typography[variant],
        {
          color: colors[color] ?? color,
          fontWeight: getFontWeight(variant),
          textAlign: align,
        },
        style,
      ]}
      {...textProps}
    />
  );
};

export default Typography;
