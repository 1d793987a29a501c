import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createSubmitHandler } from '@utils/forms';
import { BottomSheet, Button, FormError, FormField } from './ui';

/**
 * Edits the text properties of `record` that `fields` (FormField props) name. `onSave` receives
 * only the changed ones, so that another member's concurrent edit of the rest is kept.
 */
const FormSheet = ({ record, fields, onSave, onClose, ...sheetProps }) => {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: Object.fromEntries(
      fields.map(({ name }) => [name, record[name]]),
    ),
  });
  const { dirtyFields, isDirty, isSubmitting } = form.formState;

  const submit = createSubmitHandler(form, async values => {
    const changes = Object.entries(values).filter(
      ([name]) => dirtyFields[name],
    );
    await onSave(Object.fromEntries(changes));
    onClose();
  });
  const singleFieldProps = fields.length === 1 && {
    autoFocus: true,
    enterKeyHint: 'done',
    onSubmitEditing: submit,
  };

  return (
    <BottomSheet
      isVisible
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
      {...sheetProps}
    >
      {fields.map(field => (
        <FormField
          key={field.name}
          control={form.control}
          {...singleFieldProps}
          {...field}
        />
      ))}
      <FormError control={form.control} />
    </BottomSheet>
  );
};

export default FormSheet;
