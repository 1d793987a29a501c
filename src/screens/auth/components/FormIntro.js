import { StyleSheet, View } from 'react-native';
import { IconTile, Typography } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { spacing } from '@theme';

const FormIntro = ({ icon, message }) => {
  const { hasLargeText } = useLayout();
  return (
    <View style={styles.intro}>
      {!hasLargeText && <IconTile icon={icon} size={52} isFilled />}
      <Typography color="textMuted" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  message: { flex: 1 },
});

export default FormIntro;
