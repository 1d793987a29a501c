const readBlob = async uri => (await fetch(uri)).blob();

const startBrowserDownload = ({ uri, fileName }) =>
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();

/** Keeps files in Cache Storage, which survives a reload. A file's URI is an object URL. */
export const createFileSystemStandIn = ({ storagePrefix }) => {
  const uriByPath = new Map();
  const openFiles = () => caches.open(`${storagePrefix}files`);

  const writeFile = async (path, blob) => {
    uriByPath.delete(path);
    await (await openFiles()).put(`/${path}`, new Response(blob));
  };

  return {
    async findFile(path) {
      const response = await (await openFiles()).match(`/${path}`);
      if (!response) {
        return null;
      }
      if (!uriByPath.has(path)) {
        uriByPath.set(path, URL.createObjectURL(await response.blob()));
      }
      return uriByPath.get(path);
    },

    async removePath(path) {
      const files = await openFiles();
      const requests = (await files.keys()).filter(({ url }) =>
        `${new URL(url).pathname}/`.startsWith(`/${path}/`),
      );
      await Promise.all(requests.map(request => files.delete(request)));
    },

    async downloadFile({ url, headers, path }) {
      const response = await fetch(url, { headers });
      if (response.status === 200) {
        await writeFile(path, await response.blob());
      }
      return response.status;
    },

    async saveFile(file) {
      startBrowserDownload(file);
      return true;
    },

    shareFile: async file => startBrowserDownload(file),
    moveFile: async (sourceUri, path) =>
      writeFile(path, await readBlob(sourceUri)),
    getFileSize: async uri => (await readBlob(uri)).size,
    createFormDataPart: readBlob,
  };
};
