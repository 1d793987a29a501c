import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { typography } from '@theme';
import { FormField, LIMITED_FONT_SCALE } from '../ui';

const CODE_LENGTH = 9;
const MAX_INPUT_LENGTH = 40;

const countCodeCharacters = text =>
  text.normalize('NFKC').replace(/[^a-z0-9]/gi, '').length;

/** An invite or reset code. An incomplete code is not sent, because the server limits guesses. */
const CodeField = fieldProps => {
  const { t } = useTranslation();
  const rules = {
    validate: text =>
      countCodeCharacters(text) === CODE_LENGTH ||
      t('auth.fields.codeLength', { length: CODE_LENGTH }),
  };
  return (
    <FormField
      name="code"
      rules={rules}
      icon="key-outline"
      placeholder="XXX-XXX-XXX"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      maxLength={MAX_INPUT_LENGTH}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    fontSize: typography.lead.fontSize,
    fontWeight: '500',
    letterSpacing: 2,
  },
});

export default CodeField;
