import { useMemberList } from '@api/services/members';
import { createNameComparator } from '@utils/names';
import { isPatient } from '@utils/roles';

/** The member list query, with only the patients as its data, sorted by name. */
export const usePatientList = () => {
  const query = useMemberList();
  return {
    ...query,
    data: query.data?.filter(isPatient).sort(createNameComparator()),
  };
};
