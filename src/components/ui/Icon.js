import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '@theme';

/** A decorative glyph: screen readers skip it, so its control carries the label. */
const Icon = ({ name, size = 24, color = 'text', style }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={colors[color] ?? color}
    style={style}
  />
);

export default Icon;
