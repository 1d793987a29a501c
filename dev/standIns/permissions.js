export const createPermissionsStandIn = ({ deniedPermissions = [] }) => {
  const getStatus = async name =>
    deniedPermissions.includes(name) ? 'blocked' : 'granted';
  return {
    checkPermission: getStatus,
    requestPermission: getStatus,
    openSettings: async () =>
      console.info('A device would open its system settings.'),
  };
};
