import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import EmailField from '@components/fields/EmailField';
import {
  Button,
  Card,
  FormError,
  ListGroup,
  ListRow,
  SectionLabel,
} from '@components/ui';
import { createSubmitHandler } from '@utils/forms';

const ICON_BY_ACCESS = {
  calls: 'alarm-light',
  care: 'heart-pulse',
  media: 'cctv',
};

const StaffInviteForm = ({ form, onIssue }) => {
  const { t } = useTranslation();
  const email = useWatch({ control: form.control, name: 'email' }).trim();
  const submit = createSubmitHandler(form, () =>
    onIssue({ role: 'staff', email: email || undefined }),
  );

  return (
    <>
      <Card isForm>
        <EmailField
          control={form.control}
          isOptional
          label={t('people.invite.email')}
          hint={t('people.invite.emailHint')}
          autoComplete="off"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button
          label={
            email
              ? t('people.invite.submitEmail')
              : t('people.invite.submitCode')
          }
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      </Card>
      <SectionLabel>{t('people.invite.staffAccessTitle')}</SectionLabel>
      <ListGroup>
        {Object.entries(ICON_BY_ACCESS).map(([access, icon]) => (
          <ListRow
            key={access}
            icon={icon}
            title={t(`people.invite.staffAccess.${access}.title`)}
            subtitle={t(`people.invite.staffAccess.${access}.detail`)}
          />
        ))}
      </ListGroup>
    </>
  );
};

export default StaffInviteForm;
