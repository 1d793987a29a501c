/** A test denies a permission by assigning to `statuses`. */
export const createFakePermissions = () => {
  const statuses = {
    camera: 'granted',
    headset: 'granted',
    microphone: 'granted',
    notifications: 'granted',
  };
  return {
    statuses,
    checkPermission: jest.fn(async name => statuses[name]),
    requestPermission: jest.fn(async name => statuses[name]),
    openSettings: jest.fn(async () => {}),
  };
};
