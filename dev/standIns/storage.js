/** `storagePrefix` separates the devices that share one browser origin. */
export const createStorageStandIn = ({ storagePrefix }) => ({
  getItem: async key => localStorage.getItem(storagePrefix + key),
  setItem: async (key, value) =>
    localStorage.setItem(storagePrefix + key, value),
  removeItem: async key => localStorage.removeItem(storagePrefix + key),
});
