// The server enforces these limits. The app checks them first, so that a refusal is immediate.
export const MAX_UPLOAD_MEGABYTES = {
  avatar: 30,
  photo: 30,
  snapshot: 10,
  video: 200,
  ringtone: 20,
};
export const MAX_VIDEO_SECONDS = 120;
export const MAX_MESSAGE_LENGTH = 200;
export const MAX_STROKE_POINT_COUNT = 500;
export const RINGTONE_SLOT_COUNT = 5;
