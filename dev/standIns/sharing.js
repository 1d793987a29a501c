export const createSharingStandIn = () => ({
  shareText: async message => console.info(`A device would share: ${message}`),
});
