import { i18n } from '@i18n';

/** "Patient", "Staff" or "Admin". */
export const formatRole = ({ role, isAdmin }) =>
  isAdmin ? i18n.t('admin.member.adminRole') : i18n.t(`people.role.${role}`);

export const isPatient = ({ role }) => role === 'patient';
