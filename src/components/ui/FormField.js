import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to react-hook-form. It also shows the errors that `createSubmitHandler` sets. */
const FormField = ({ control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormField;
