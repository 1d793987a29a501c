import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FormError,
  FormField,
  ListGroup,
  ListRow,
  SectionLabel,
} from '@components/ui';
import {
  createSubmitHandler,
  getRequiredRules,
  MAX_NAME_LENGTH,
} from '@utils/forms';

const ICON_BY_FACT = {
  noAccount: 'key',
  oneButton: 'television',
  privacy: 'shield-lock',
};

const PatientInviteForm = ({ form, onIssue }) => {
  const { t } = useTranslation();
  const submit = createSubmitHandler(form, ({ displayName }) =>
    onIssue({ role: 'patient', displayName }),
  );

  return (
    <>
      <Card isForm>
        <FormField
          control={form.control}
          name="displayName"
          rules={getRequiredRules(t('people.invite.nameRequired'))}
          label={t('people.invite.name')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="go"
          maxLength={MAX_NAME_LENGTH}
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button
          label={t('people.invite.submitPatient')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      </Card>
      <SectionLabel>{t('people.invite.patientFactsTitle')}</SectionLabel>
      <ListGroup>
        {Object.entries(ICON_BY_FACT).map(([fact, icon]) => (
          <ListRow
            key={fact}
            icon={icon}
            title={t(`people.invite.patientFacts.${fact}.title`)}
            subtitle={t(`people.invite.patientFacts.${fact}.detail`)}
          />
        ))}
      </ListGroup>
    </>
  );
};

export default PatientInviteForm;
