import { createContext } from 'react';

export const LIMITED_FONT_SCALE = 1.3;

export const FontScaleLimitContext = createContext(Infinity);

/** Limits the system's text scaling for content that cannot scroll, such as labels over video. */
const FontScaleLimit = ({ children }) => (
  <FontScaleLimitContext value={LIMITED_FONT_SCALE}>
    {children}
  </FontScaleLimitContext>
);

export default FontScaleLimit;
