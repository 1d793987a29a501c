// PLACEHOLDER(admin)
export const createFakeDatePicker = () => ({});
