import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMember } from '@api/services/members';
import {
  Avatar,
  Button,
  FormError,
  FormField,
  ListGroup,
  ListRow,
  Screen,
} from '@components/ui';
import { MAX_MESSAGE_LENGTH } from '@config/media';
import { useControllers } from '@hooks/useControllers';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useIsOffline } from '@store/connectionStore';
import { showToast } from '@store/toastStore';
import { createSubmitHandler } from '@utils/forms';
import ShowUntilField from './components/ShowUntilField';
import VideoField from './components/VideoField';
import { computeShowUntil } from './showUntil';

/** Counts code points, as the server does; `length` counts an emoji twice. */
const countCharacters = text => [...text.trim()].length;

const ComposeMessageScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const { upload } = useControllers();
  const { data: patient } = useMember(patientId);
  const isOffline = useIsOffline();
  const form = useForm({
    defaultValues: { text: '', video: null, period: 'tomorrow' },
  });
  const draft = useWatch({ control: form.control });
  const allowLeave = useDiscardGuard(Boolean(draft.text || draft.video));

  const validateText = (text, { video }) => {
    if (countCharacters(text) > MAX_MESSAGE_LENGTH) {
      return t('common.form.tooLong', { limit: MAX_MESSAGE_LENGTH });
    }
    return Boolean(text.trim() || video) || t('media.compose.textRequired');
  };

  const submitForm = createSubmitHandler(
    form,
    async ({ text, video, period }) => {
      await upload.enqueueUpload({
        kind: 'message',
        target: {
          patientId,
          text: text.trim(),
          showUntil: computeShowUntil(period),
        },
        uri: video?.uri,
      });
      if (isOffline) {
        showToast(t('media.compose.queued'), 'warning');
      } else {
        showToast(t('media.compose.sending'));
      }
      allowLeave();
      navigation.goBack();
    },
  );

  return (
    <Screen
      title={t('media.messages.create')}
      width="form"
      aside={
        <>
          {patient && (
            <ListGroup tone="primary">
              <ListRow
                leading={<Avatar member={patient} />}
                title={t('media.messages.to', { name: patient.displayName })}
                subtitle={t('media.compose.recipientHint')}
              />
            </ListGroup>
          )}
          <FormField
            control={form.control}
            name="text"
            rules={{ validate: validateText }}
            label={t('media.compose.textLabel')}
            placeholder={t('media.compose.textPlaceholder')}
            hint={t('media.compose.textCount', {
              length: countCharacters(draft.text),
              limit: MAX_MESSAGE_LENGTH,
            })}
            multiline
          />
        </>
      }
      footer={
        <>
          <FormError control={form.control} />
          <Button
            icon="send"
            label={t('media.compose.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <VideoField
        control={form.control}
        name="video"
        rules={{ deps: ['text'] }}
      />
      <ShowUntilField control={form.control} name="period" />
    </Screen>
  );
};

export default ComposeMessageScreen;
