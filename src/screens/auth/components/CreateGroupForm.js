import { useTranslation } from 'react-i18next';
import { useCreateGroup } from '@api/services/groups';
import { Button, FormError, FormField } from '@components/ui';
import { useAdapters } from '@hooks/useAdapters';
import {
  createSubmitHandler,
  getRequiredRules,
  MAX_NAME_LENGTH,
} from '@utils/forms';

const CreateGroupForm = ({ form }) => {
  const { t } = useTranslation();
  const { deviceInfo } = useAdapters();
  const createGroup = useCreateGroup();
  const submit = createSubmitHandler(form, ({ name }) =>
    createGroup.mutateAsync({ name, timeZone: deviceInfo.getTimeZone() }),
  );

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        rules={getRequiredRules(t('auth.group.nameRequired'))}
        label={t('auth.group.name')}
        hint={t('auth.group.nameHint')}
        placeholder={t('auth.group.namePlaceholder')}
        icon="home-heart"
        autoCapitalize="words"
        enterKeyHint="go"
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button
        label={t('auth.group.submitCreate')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
};

export default CreateGroupForm;
