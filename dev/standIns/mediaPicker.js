// PLACEHOLDER(media)
export const createMediaPickerStandIn = () => ({});
