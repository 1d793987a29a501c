import { Dimensions } from 'react-native';
import { getTextProps, TEXT_SELECTOR } from './textProps';

const SCALED_TEXT_SELECTOR = `${TEXT_SELECTOR}, ${TEXT_SELECTOR} span`;

let fontScale = 1;
let styleOverrides = [];

function getScaledStyle(element) {
  const { allowFontScaling = true, maxFontSizeMultiplier } =
    getTextProps(element);
  const multiplier = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  const scaleLength = length =>
    length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    fontSize: scaleLength(fontSize),
    lineHeight: scaleLength(lineHeight),
  };
}

function scaleTextElements() {
  styleOverrides.forEach(override => override.cancel());
  const elements =
    fontScale === 1 ? [] : [...document.querySelectorAll(SCALED_TEXT_SELECTOR)];
  // Nested text inherits its size, so every element is measured before any is scaled.
  const scaledStyles = elements.map(getScaledStyle);
  // A filled animation overrides the inline style that React owns, and can be cancelled.
  styleOverrides = elements.map((element, index) =>
    element.animate(scaledStyles[index], { fill: 'forwards' }),
  );
}

/**
 * Emulates a phone's text-size setting, which react-native-web ignores.
 * Returns `setFontScale(value)`; the app reads the new `fontScale` at the next window resize.
 */
export function emulateFontScale() {
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
  const observer = new MutationObserver(scaleTextElements);
  return value => {
    fontScale = value;
    scaleTextElements();
    if (fontScale === 1) {
      observer.disconnect();
    } else {
      observer.observe(document.body, {
        attributeFilter: ['class', 'style'],
        childList: true,
        subtree: true,
      });
    }
  };
}
