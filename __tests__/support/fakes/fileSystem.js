/**
 * `files` maps each stored path to the URI or URL that it came from. A test sets
 * `downloadStatus` (null for no connection) and `fileSize`.
 */
export const createFakeFileSystem = () => {
  const fake = {
    files: new Map(),
    downloads: [],
    savedFiles: [],
    sharedFiles: [],
    downloadStatus: 200,
    fileSize: 1000,

    async removePath(path) {
      [...fake.files.keys()]
        .filter(filePath => `${filePath}/`.startsWith(`${path}/`))
        .forEach(filePath => fake.files.delete(filePath));
    },

    async downloadFile(download) {
      fake.downloads.push(download);
      if (fake.downloadStatus === null) {
        throw new Error('The network is unreachable.');
      }
      if (fake.downloadStatus === 200) {
        fake.files.set(download.path, download.url);
      }
      return fake.downloadStatus;
    },

    async saveFile(file) {
      fake.savedFiles.push(file);
      return true;
    },

    async shareFile(file) {
      fake.sharedFiles.push(file);
    },

    async moveFile(sourceUri, path) {
      fake.files.set(path, sourceUri);
    },

    findFile: async path => (fake.files.has(path) ? `file:///${path}` : null),
    getFileSize: async () => fake.fileSize,
    createFormDataPart: async uri => uri,
  };
  return fake;
};
