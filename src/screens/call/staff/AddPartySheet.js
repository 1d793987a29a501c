import { useTranslation } from 'react-i18next';
import MemberPickerSheet from '@components/MemberPickerSheet';
import { Avatar, BottomSheet, ListGroup, ListRow } from '@components/ui';
import { useControllers } from '@hooks/useControllers';

const MAX_PARTY_COUNT = 3;

const AddPartySheet = ({ call, onClose }) => {
  const { t } = useTranslation();
  const { addParty } = useControllers().call;
  const parties = call.participants.filter(({ state }) => state !== 'left');

  if (parties.length >= MAX_PARTY_COUNT) {
    return (
      <BottomSheet
        isVisible
        onClose={onClose}
        title={t('calls.add.fullTitle')}
        subtitle={t('calls.add.fullMessage')}
      >
        <ListGroup>
          {parties.map(party => (
            <ListRow
              key={party.memberId}
              leading={<Avatar member={party} size={40} />}
              name={party.displayName}
              subtitle={t(
                party.state === 'ringing'
                  ? 'people.status.ringing'
                  : 'people.status.inCall',
              )}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    );
  }

  const inviteMember = member => {
    onClose();
    addParty(call.id, member.id);
  };

  return (
    <MemberPickerSheet
      isVisible
      onClose={onClose}
      title={t('calls.add.title')}
      subtitle={t('calls.add.subtitle')}
      filter={member => !parties.some(({ memberId }) => memberId === member.id)}
      onSelect={inviteMember}
    />
  );
};

export default AddPartySheet;
