import { useState } from 'react';
import RoundButton from '@components/RoundButton';
import { Avatar, BottomSheet, ListGroup, ListRow } from '@components/ui';

/** A control that acts on one of `parties`. With two, it asks `question` first. */
const PartyActionButton = ({
  parties,
  question,
  onSelect,
  disabled,
  ...buttonProps
}) => {
  const [isAsking, setIsAsking] = useState(false);
  const selectParty = ({ memberId }) => {
    setIsAsking(false);
    onSelect(memberId);
  };

  return (
    <>
      <RoundButton
        disabled={disabled || parties.length === 0}
        onPress={() =>
          parties.length === 1 ? selectParty(parties[0]) : setIsAsking(true)
        }
        {...buttonProps}
      />
      <BottomSheet
        isVisible={isAsking}
        onClose={() => setIsAsking(false)}
        title={question}
      >
        <ListGroup>
          {parties.map(party => (
            <ListRow
              key={party.memberId}
              leading={<Avatar member={party} size={40} />}
              name={party.displayName}
              onPress={() => selectParty(party)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
};

export default PartyActionButton;
