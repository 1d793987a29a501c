// PLACEHOLDER(admin)
export const datePicker = {};
