import { useMemberList } from '@api/services/members';
import { isPatient } from '@utils/roles';

/** The member list query, with only the patients as its data. */
export const usePatientList = () => {
  const query = useMemberList();
  return {
    ...query,
    data: query.data?.filter(isPatient),
  };
};
