export const createFakeStorage = () => {
  const items = new Map();
  return {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      items.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      items.delete(key);
    }),
  };
};
