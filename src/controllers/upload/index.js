// PLACEHOLDER(media)
export const createUploadController = () => ({ start() {}, stop() {} });
