import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGroup } from '@api/services/groups';
import { useUpdateMember } from '@api/services/members';
import FormSheet from '@components/FormSheet';
import AvatarPicker from '@components/media/AvatarPicker';
import {
  Columns,
  ListGroup,
  ListRow,
  Screen,
  Typography,
} from '@components/ui';
import { useSessionStore } from '@store/sessionStore';
import { spacing } from '@theme';
import { formatRole } from '@utils/roles';
import { buildNameField } from '@utils/textFields';

const ProfileScreen = () => {
  const { t } = useTranslation();
  const { member, account } = useSessionStore();
  const groupName = useGroup().data?.name;
  const updateMember = useUpdateMember();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen title={t('account.profile.title')}>
      <Columns
        left={
          <View style={styles.picture}>
            <AvatarPicker member={member} size={120} />
            <Typography color="textMuted" align="center">
              {t('account.profile.hint')}
            </Typography>
          </View>
        }
        right={
          <ListGroup>
            <ListRow
              icon="account-edit"
              title={t('account.profile.name')}
              subtitle={member.displayName}
              onPress={() => setIsEditing(true)}
            />
            <ListRow
              icon="email"
              tone="neutral"
              title={t('account.profile.email')}
              subtitle={account.email}
            />
            <ListRow
              icon="account-group"
              tone="neutral"
              title={formatRole(member)}
              subtitle={groupName}
            />
          </ListGroup>
        }
      />
      {isEditing && (
        <FormSheet
          title={t('account.profile.editName')}
          record={member}
          fields={[
            buildNameField({
              label: t('account.profile.name'),
              autoComplete: 'name',
            }),
          ]}
          onSave={changes =>
            updateMember.mutateAsync({ memberId: member.id, ...changes })
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  picture: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
});

export default ProfileScreen;
