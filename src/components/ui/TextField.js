import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLayout } from '@hooks/useLayout';
import { useVoiceOverAnnouncement } from '@hooks/useVoiceOverAnnouncement';
import { colors, radii, spacing, typography } from '@theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Typography from './Typography';

const TextField = ({
  label,
  icon,
  hint,
  error,
  trailing,
  isPassword = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const focusColor = error ? 'danger' : 'primary';
  useVoiceOverAnnouncement(error);

  const handleBlur = event => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {label && <Typography variant="label">{label}</Typography>}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error && styles.invalidBox,
        ]}
      >
        {icon && !hasLargeText && (
          <Icon
            name={icon}
            size={22}
            color={isFocused ? focusColor : 'textMuted'}
            style={[styles.icon, inputProps.multiline && styles.multilineIcon]}
          />
        )}
        <TextInput
          aria-label={label}
          onBlur={handleBlur}
          onFocus={() => setIsFocused(true)}
          placeholderTextColor={colors.placeholder}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={
              isRevealed
                ? t('common.hideCharacters')
                : t('common.showCharacters')
            }
            variant="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error ? (
        <Typography
          role="alert"
          aria-live="polite"
          variant="label"
          color="danger"
        >
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="small" color="textMuted">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    borderWidth: 1,
    flexDirection: 'row',
  },
  focusedBox: {
    outlineColor: colors.primary,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
  invalidBox: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { marginLeft: 14 },
  multilineIcon: { alignSelf: 'flex-start', marginTop: spacing.md },
  input: {
    color: colors.text,
    flex: 1,
    fontSize: typography.body.fontSize,
    minHeight: 52,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: spacing.md,
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
});

export default TextField;
