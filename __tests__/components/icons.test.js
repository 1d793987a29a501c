import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { colors } from '@theme';
import { findInSource } from '../support/sourceFiles';

test('every icon named in the source is in the font', () => {
  const iconNames = findInSource(
    /(?:\b(?:icon|actionIcon)(?:="|: ')|<Icon\s+name=")([\w-]+)/g,
  );

  expect(iconNames).toContain('arrow-left');
  // In a palette, `icon` holds a colour name instead.
  expect(
    iconNames.filter(name => !(name in glyphMap || name in colors)),
  ).toEqual([]);
});
