import { i18n } from '@i18n';
import { getErrorMessage } from './errors';

export const MAX_NAME_LENGTH = 60;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const getRequiredRules = (message = i18n.t('common.form.required')) => ({
  validate: value => value.trim() !== '' || message,
});

export const getEmailRules = ({ isOptional = false } = {}) => ({
  validate: value => {
    const email = value.normalize('NFKC').trim();
    return (
      (isOptional && email === '') ||
      EMAIL_PATTERN.test(email) ||
      i18n.t('common.form.invalidEmail')
    );
  },
});

export const getNewPasswordRules = () => {
  const tooShort = i18n.t('common.form.tooShort', {
    limit: MIN_PASSWORD_LENGTH,
  });
  return {
    required: tooShort,
    minLength: { value: MIN_PASSWORD_LENGTH, message: tooShort },
    maxLength: {
      value: MAX_PASSWORD_LENGTH,
      message: i18n.t('common.form.tooLong', { limit: MAX_PASSWORD_LENGTH }),
    },
  };
};

const applyServerError = (form, error, fieldByErrorCode) => {
  const codeField = fieldByErrorCode[error.code];
  const invalidFields = Object.keys(error.fields ?? {}).filter(
    name => name in form.getValues(),
  );

  if (codeField) {
    form.setError(
      codeField,
      { message: getErrorMessage(error) },
      { shouldFocus: true },
    );
  } else if (invalidFields.length > 0) {
    invalidFields.forEach(name =>
      form.setError(name, { message: i18n.t('common.form.rejected') }),
    );
  } else {
    form.setError('root.server', { message: getErrorMessage(error) });
  }
};

/**
 * Returns the submit handler of a react-hook-form `form`. If `submit` rejects, the error is shown
 * beside the fields that the server or `fieldByErrorCode` names, and otherwise in FormError.
 */
export const createSubmitHandler = (form, submit, fieldByErrorCode = {}) => {
  const { isSubmitting } = form.formState;
  const handleSubmit = form.handleSubmit(async values => {
    try {
      await submit(values);
    } catch (error) {
      applyServerError(form, error, fieldByErrorCode);
    }
  });
  // The keyboard's Enter key can fire while a submission is in flight.
  return () => (isSubmitting ? undefined : handleSubmit());
};

export const getDiscardDialogProps = () => ({
  title: i18n.t('common.discard.title'),
  message: i18n.t('common.discard.message'),
  confirmLabel: i18n.t('common.discard.confirm'),
  cancelLabel: i18n.t('common.discard.cancel'),
  isDestructive: true,
});

/** Returns the props that make a field's Enter key move to the field `nextName`. */
export const getNextFieldProps = (form, nextName) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(nextName),
});
