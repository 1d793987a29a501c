import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@components/ui';
import {
  createSubmitHandler,
  getRequiredRules,
  MAX_NAME_LENGTH,
} from '@utils/forms';
import FormSheetFrame from '../FormSheetFrame';

/** Asks for an album's title while mounted, and closes once `onSubmit(title)` resolves. */
const AlbumTitleSheet = ({
  initialTitle = '',
  submitLabel,
  onSubmit,
  onClose,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { title: initialTitle } });
  const submitForm = createSubmitHandler(form, async ({ title }) => {
    await onSubmit(title);
    onClose();
  });

  return (
    <FormSheetFrame
      form={form}
      onClose={onClose}
      submitLabel={submitLabel}
      onSubmit={submitForm}
      {...sheetProps}
    >
      <FormField
        control={form.control}
        name="title"
        rules={getRequiredRules(t('media.albums.titleRequired'))}
        label={t('media.albums.titleLabel')}
        placeholder={t('media.albums.titlePlaceholder')}
        icon="image-album"
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheetFrame>
  );
};

export default AlbumTitleSheet;
