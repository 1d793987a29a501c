export const createFakeNotifications = () => {
  const notificationsById = new Map();
  let handlePress;
  return {
    display: jest.fn(async notification => {
      notificationsById.set(notification.id, notification);
    }),
    cancel: async id => {
      notificationsById.delete(id);
    },
    cancelAll: async () => notificationsById.clear(),
    onPress: async handler => {
      handlePress = handler;
    },

    listDisplayed: () => [...notificationsById.values()],
    pressAction: ({ id, payload }, actionId) =>
      handlePress({ actionId, notificationId: id, payload }),
  };
};
