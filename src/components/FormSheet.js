import { useForm } from 'react-hook-form';
import { createSubmitHandler } from '@utils/forms';
import FormSheetFrame from './FormSheetFrame';
import { FormField } from './ui';

/**
 * Edits the text properties of `record` that `fields` (FormField props) name. `onSave` receives
 * only the changed ones, so that another member's concurrent edit of the rest is kept.
 */
const FormSheet = ({ record, fields, onSave, onClose, ...sheetProps }) => {
  const form = useForm({
    defaultValues: Object.fromEntries(
      fields.map(({ name }) => [name, record[name]]),
    ),
  });
  const { dirtyFields } = form.formState;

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
    <FormSheetFrame
      form={form}
      onClose={onClose}
      onSubmit={submit}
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
    </FormSheetFrame>
  );
};

export default FormSheet;
