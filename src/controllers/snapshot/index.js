// PLACEHOLDER(media)
export const createSnapshotController = () => ({ start() {}, stop() {} });
