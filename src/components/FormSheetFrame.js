import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, FormError } from './ui';

/** A sheet around the fields of a react-hook-form `form`, with its error and submit button. Mount it to show it. */
const FormSheetFrame = ({
  form,
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  return (
    <BottomSheet
      isVisible
      isDirty={isDirty}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
      {...sheetProps}
    >
      {children}
    </BottomSheet>
  );
};

export default FormSheetFrame;
