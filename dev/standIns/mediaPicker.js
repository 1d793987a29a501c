const chooseFiles = (accept, limit = 1) =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: limit > 1,
      oncancel: () => resolve([]),
      onchange: () =>
        resolve(
          [...input.files]
            .slice(0, limit)
            .map(file => ({ uri: URL.createObjectURL(file), name: file.name })),
        ),
    });
    input.click();
  });

/** As on a phone, the duration is undefined if the file does not declare one. */
const readDuration = uri =>
  new Promise(resolve => {
    const video = Object.assign(document.createElement('video'), {
      onloadedmetadata: () =>
        resolve(Number.isFinite(video.duration) ? video.duration : undefined),
      onerror: () => resolve(undefined),
      src: uri,
    });
  });

const chooseVideo = async () =>
  Promise.all(
    (await chooseFiles('video/*')).map(async ({ uri }) => ({
      uri,
      durationSeconds: await readDuration(uri),
    })),
  );

/** The browser's file dialog stands in for the photo library and for the camera app. */
export const createMediaPickerStandIn = () => ({
  pickPhotos: ({ limit }) => chooseFiles('image/*,.heic', limit),
  pickVideo: chooseVideo,
  recordVideo: chooseVideo,
  pickAudio: () => chooseFiles('audio/*'),
});
