import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCloseNurseCall } from '@api/services/nurseCalls';
import { Button, Card, FormError, FormField } from '@components/ui';
import { saveNoteDraft } from '@store/alertStore';
import { showToast } from '@store/toastStore';
import { createSubmitHandler } from '@utils/forms';

const MAX_NOTE_LENGTH = 500;

const CloseAlertForm = ({ alertId, noteDraft, onClosed }) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { note: noteDraft } });
  const closeNurseCall = useCloseNurseCall(alertId);

  const submit = createSubmitHandler(form, async values => {
    await closeNurseCall.mutateAsync(values);
    saveNoteDraft(alertId, '');
    showToast(t('alerts.detail.closedToast'));
    onClosed();
  });

  return (
    <Card>
      <FormField
        control={form.control}
        name="note"
        label={t('alerts.detail.noteLabel')}
        placeholder={t('alerts.detail.notePlaceholder')}
        hint={t('alerts.detail.noteHint')}
        multiline
        rules={{
          maxLength: {
            value: MAX_NOTE_LENGTH,
            message: t('common.form.tooLong', { limit: MAX_NOTE_LENGTH }),
          },
          onChange: ({ target }) => saveNoteDraft(alertId, target.value),
        }}
      />
      <FormError control={form.control} />
      <Button
        label={t('alerts.detail.close')}
        icon="check-circle-outline"
        variant="tinted"
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </Card>
  );
};

export default CloseAlertForm;
