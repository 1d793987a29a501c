import InviteMemberScreen from '@screens/people/InviteMemberScreen';
import PeopleScreen from '@screens/people/PeopleScreen';

export const peopleRoutes = {
  People: PeopleScreen,
  InviteMember: InviteMemberScreen,
};
