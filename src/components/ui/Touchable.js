import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useAdapters } from '@hooks/useAdapters';
import { useIsCovered } from '@hooks/useIsCovered';
import { colors } from '@theme';

/**
 * The base of every control: pressed and disabled states, and a focus ring on a TV.
 * With `hasPreferredFocus` it takes the remote's focus when it appears or is uncovered.
 */
const Touchable = ({
  accessibilityLabel,
  disabled = false,
  focusable = true,
  hasPreferredFocus = false,
  isOnDark = false,
  focusStyle,
  onFocus,
  style,
  ...pressableProps
}) => {
  const { isTv } = useAdapters().deviceInfo;
  const isCovered = useIsCovered();
  const [isFocused, setIsFocused] = useState(false);
  const [isFocusRequested, setIsFocusRequested] = useState(false);
  const viewRef = useRef(null);
  const isFocusable = focusable && !disabled && !isCovered;
  const shouldTakeFocus = isTv && hasPreferredFocus && isFocusable;

  // Android ignores `focus()`, and refuses `hasTVPreferredFocus` for a disabled view. It applies
  // one render's props in no fixed order, so the request follows in the next render.
  useEffect(() => {
    setIsFocusRequested(shouldTakeFocus);
    if (shouldTakeFocus) {
      viewRef.current.focus();
    }
  }, [shouldTakeFocus]);

  return (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      tabIndex={isFocusable ? 0 : -1}
      // On Android, `tabIndex` leaves an accessible view focusable.
      accessible={!isTv || (focusable && !isCovered)}
      hasTVPreferredFocus={isFocusRequested}
      onFocus={() => {
        setIsFocused(true);
        onFocus?.();
      }}
      onBlur={() => setIsFocused(false)}
      style={({ pressed }) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
        isTv &&
          isFocused &&
          isFocusable && [
            styles.focused,
            isOnDark && styles.focusedOnDark,
            focusStyle,
          ],
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
  focused: {
    outlineColor: colors.text,
    outlineOffset: 3,
    outlineStyle: 'solid',
    outlineWidth: 4,
  },
  focusedOnDark: { outlineColor: colors.onDark },
});

export default Touchable;
