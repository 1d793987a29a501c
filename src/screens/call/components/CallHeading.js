import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Typography } from '@components/ui';
import { preventWordBreaks } from '@utils/lineBreaks';

/** A call screen appears without a user action, so a screen reader announces its heading. */
const CallHeading = ({ text, isName = false, variant = 'display', style }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Typography
      role="heading"
      aria-label={text}
      variant={variant}
      color="onDark"
      align="center"
      style={[styles.heading, style]}
    >
      {isName ? preventWordBreaks(text) : text}
    </Typography>
  );
};

const styles = StyleSheet.create({
  heading: { maxWidth: '100%' },
});

export default CallHeading;
