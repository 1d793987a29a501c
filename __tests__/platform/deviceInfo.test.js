const loadDeviceName = reportedName => {
  jest.resetModules();
  jest.doMock('react-native-localize', () => ({}));
  jest.doMock('react-native-device-info', () => ({
    getDeviceNameSync: () => reportedName,
    getModel: () => 'BRAVIA 4K',
  }));
  return require('../../src/platform/deviceInfo').deviceInfo.name;
};

test('uses the name that the owner gave the device', () => {
  expect(loadDeviceName('Living room')).toBe('Living room');
});

test.each(['unknown', ' '])('uses the model when the name is %j', name => {
  expect(loadDeviceName(name)).toBe('BRAVIA 4K');
});
