import { StyleSheet } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';
import Button from './Button';
import IconButton from './IconButton';

/** A captioned action beside a screen's title. With large text it shows only its icon, so that the title fits. */
const HeaderButton = props => {
  const { hasLargeText } = useLayout();
  return hasLargeText ? (
    <IconButton {...props} />
  ) : (
    <Button variant="tinted" size="small" style={styles.button} {...props} />
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md },
});

export default HeaderButton;
