"""Limits on uploads. src/config/media.js repeats those that the app checks before queueing."""

from kinbell.media.models import MediaKind

BYTES_PER_MEGABYTE = 1024 * 1024

MAX_UPLOAD_MEGABYTES = {
    MediaKind.AVATAR: 30,
    MediaKind.PHOTO: 30,
    MediaKind.SNAPSHOT: 10,
    MediaKind.VIDEO: 200,
    MediaKind.RINGTONE: 20,
}
MAX_IMAGE_MEGAPIXELS = 64
MAX_VIDEO_MEGAPIXELS = 9
MAX_VIDEO_SECONDS = 120
