import { getRequiredRules, MAX_NAME_LENGTH } from './forms';

// FormSheet fields that several screens share. The limits mirror the server's.

export const buildNameField = fieldProps => ({
  name: 'displayName',
  rules: getRequiredRules(),
  maxLength: MAX_NAME_LENGTH,
  autoCapitalize: 'words',
  ...fieldProps,
});

export const buildPhoneNumberField = fieldProps => ({
  name: 'phoneNumber',
  inputMode: 'tel',
  maxLength: 32,
  ...fieldProps,
});
