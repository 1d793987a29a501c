import { addPhoto } from '@api/services/albums';
import { setAvatar } from '@api/services/media';
import { postMessage } from '@api/services/messages';
import { addRingtone } from '@api/services/ringtones';
import { invalidateResource } from '@api/useResourceMutation';

const PHOTO_ATTACHMENT = { resource: 'albums', sendRequest: addPhoto };

const ATTACHMENTS = {
  avatar: { resource: 'members', sendRequest: setAvatar },
  photo: PHOTO_ATTACHMENT,
  snapshot: PHOTO_ATTACHMENT,
  ringtone: { resource: 'ringtones', sendRequest: addRingtone },
  message: {
    resource: 'messages',
    sendRequest: ({ mediaId, ...message }, clientId) =>
      postMessage({ ...message, clientId, videoId: mediaId }),
  },
};

/** Returns the kind of file that the server expects for a kind of upload. */
export const getMediaKind = kind => (kind === 'message' ? 'video' : kind);

/** Attaches an uploaded file to its `target`. Each request is idempotent. */
export const attachUpload = async ({ id, kind, target }, mediaId) => {
  const { resource, sendRequest } = ATTACHMENTS[kind];
  await sendRequest({ ...target, mediaId }, id);
  await invalidateResource(resource);
};
