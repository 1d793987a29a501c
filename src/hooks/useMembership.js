import { useMemberList } from '@api/services/members';
import { useCurrentMember } from '@store/sessionStore';

/** The last admin may not leave while others remain; the only member's exit deletes the group. */
export const useMembership = () => {
  const member = useCurrentMember();
  const { data: members = [] } = useMemberList({ enabled: Boolean(member) });
  const admins = members.filter(({ isAdmin }) => isAdmin);

  return {
    isOnlyMember: members.length === 1,
    isLastAdmin:
      members.length > 1 && admins.every(({ id }) => id === member.id),
  };
};
