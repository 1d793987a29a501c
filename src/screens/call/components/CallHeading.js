import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Typography } from '@components/ui';

/** A call screen appears without a user action, so a screen reader announces its heading. */
const CallHeading = ({ text, variant = 'display', style }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Typography
      role="heading"
      variant={variant}
      color="onDark"
      align="center"
      style={style}
    >
      {text}
    </Typography>
  );
};

export default CallHeading;
