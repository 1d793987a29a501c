import { useTranslation } from 'react-i18next';
import { refreshQueries } from '@api/queryClient';
import LastAdminNotice from '@components/account/LastAdminNotice';
import RemoveMemberRow from '@components/account/RemoveMemberRow';
import SessionList from '@components/account/SessionList';
import IdentityCard from '@components/IdentityCard';
import AvatarPicker from '@components/media/AvatarPicker';
import MemberQueryState from '@components/MemberQueryState';
import {
  Button,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
} from '@components/ui';
import { useMembership } from '@hooks/useMembership';
import { useCurrentMember } from '@store/sessionStore';
import { formatRole } from '@utils/roles';
import AdminSwitch from './components/AdminSwitch';

const MemberAdminScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const isSelf = useCurrentMember().id === memberId;
  const { isLastAdmin, isOnlyMember } = useMembership();
  const isRequiredAdmin = isSelf && isLastAdmin;
  const patientParams = { patientId: memberId };

  return (
    <Screen
      title={t('admin.member.title')}
      onRefresh={() => refreshQueries()}
      testID="member-admin"
    >
      <MemberQueryState memberId={memberId}>
        {member => (
          <>
            <IdentityCard
              leading={<AvatarPicker member={member} size={80} />}
              name={member.displayName}
              subtitle={formatRole(member)}
            />
            {isRequiredAdmin && <LastAdminNotice />}
            <ListGroup>
              {member.role === 'staff' ? (
                <AdminSwitch
                  member={member}
                  isSelf={isSelf}
                  disabled={isRequiredAdmin || isOnlyMember}
                />
              ) : (
                <ListRow
                  icon="card-account-details"
                  title={t('people.sheet.patientPage')}
                  subtitle={t('people.sheet.patientPageHint')}
                  onPress={() =>
                    navigation.navigate('Patient', patientParams, { pop: true })
                  }
                />
              )}
            </ListGroup>

            <SectionLabel>{t('settings.rows.signedInDevices')}</SectionLabel>
            <SessionList memberId={memberId} />
            {member.role === 'patient' && (
              <Button
                icon="plus"
                label={t('admin.member.newCode')}
                variant="tinted"
                onPress={() =>
                  navigation.navigate('InviteMember', patientParams)
                }
              />
            )}

            <SectionLabel>{t('admin.member.membership')}</SectionLabel>
            <ListGroup>
              <RemoveMemberRow
                member={member}
                isSelf={isSelf}
                disabled={isRequiredAdmin}
              />
            </ListGroup>
          </>
        )}
      </MemberQueryState>
    </Screen>
  );
};

export default MemberAdminScreen;
