import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useJoinGroup } from '@api/services/groups';
import CodeField from '@components/fields/CodeField';
import {
  Button,
  CheckRow,
  FormError,
  ListGroup,
  Typography,
} from '@components/ui';
import { setPendingInviteCode } from '@store/pendingInviteStore';
import { spacing } from '@theme';
import { createSubmitHandler } from '@utils/forms';
import { useCallPermissionRequest } from '../useCallPermissionRequest';

const ROLES = ['staff', 'patient'];

const JoinGroupForm = ({ form }) => {
  const { t } = useTranslation();
  const joinGroup = useJoinGroup();
  const requestCallPermissions = useCallPermissionRequest();
  const { field: roleField } = useController({
    control: form.control,
    name: 'role',
  });

  const joinWithCode = async values => {
    await joinGroup.mutateAsync(values);
    setPendingInviteCode('');
    if (values.role === 'patient') {
      requestCallPermissions();
    }
  };
  const submit = createSubmitHandler(form, joinWithCode, {
    invalid_code: 'code',
    expired_code: 'code',
  });

  return (
    <>
      <CodeField
        control={form.control}
        label={t('auth.fields.inviteCode')}
        enterKeyHint="done"
      />
      <View style={styles.roleField}>
        <Typography variant="label">{t('auth.group.roleQuestion')}</Typography>
        <ListGroup role="radiogroup">
          {ROLES.map(role => (
            <CheckRow
              key={role}
              title={t(`auth.group.role.${role}`)}
              subtitle={t(`auth.group.roleHint.${role}`)}
              isChecked={roleField.value === role}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </ListGroup>
      </View>
      <FormError control={form.control} />
      <Button
        label={t('auth.group.submitJoin')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
};

const styles = StyleSheet.create({
  roleField: { gap: spacing.sm },
});

export default JoinGroupForm;
