// PLACEHOLDER(admin)
export const createDatePickerStandIn = () => ({});
