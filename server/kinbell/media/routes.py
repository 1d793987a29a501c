from uuid import UUID

from flask import Response, request, send_file
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from kinbell.errors import ApiError, InvalidInputError, NotFoundError
from kinbell.extensions import db, limiter
from kinbell.groups.access import Access, Actor, require_access
from kinbell.groups.models import Member
from kinbell.groups.schemas import MemberSchema
from kinbell.media import avatars, library, uploads
from kinbell.media.errors import FileTooLargeError
from kinbell.media.limits import BYTES_PER_MEGABYTE, MAX_UPLOAD_MEGABYTES
from kinbell.media.models import Media, MediaKind, MediaState
from kinbell.media.schemas import AvatarUpdateSchema, MediaSchema, UploadQuerySchema
from kinbell.media.storage import THUMBNAIL_FILE, get_media_directory, has_free_space
from kinbell.signing import get_media_audience, verify_token

blueprint = Blueprint("media", __name__)

UPLOAD_RATE_LIMIT = "600 per hour"
MULTIPART_OVERHEAD_BYTES = 4096
BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}


@blueprint.post("/media")
@require_access(Access.MEMBER)
@blueprint.arguments(UploadQuerySchema, location="query", as_kwargs=True)
@blueprint.doc(
    requestBody={"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
)
@blueprint.response(201, MediaSchema)
def upload_media(actor: Actor, kind: str, client_id: UUID) -> Media:
    """Store a file. It is deleted after a day unless a further request attaches it."""
    if not has_free_space():
        raise ApiError("storage_full", "MEDIA_DIRECTORY has too little free space.", 507)
    # Return the database connection to the pool while the body is received and converted.
    db.session.commit()
    with limiter.limit(UPLOAD_RATE_LIMIT, key_func=lambda: str(actor.member_id)):
        file = _receive_file(MAX_UPLOAD_MEGABYTES[MediaKind(kind)])
    return uploads.store_upload(actor.member, MediaKind(kind), client_id, file)


@blueprint.get("/media/<uuid:media_id>/<any(original, thumbnail):variant>")
@blueprint.doc(
    parameters=[{"name": "token", "in": "query", "schema": {"type": "string"}}],
    security=[{}, {"sessionToken": []}],
)
@blueprint.response(200, BINARY_SCHEMA, content_type="*/*")
def download_media(media_id: UUID, variant: str) -> Response:
    """Download a file or a byte range of it, with a signed `token` or a session token."""
    is_signed = verify_token(get_media_audience(variant), request.args.get("token", "")) == media_id
    media = db.session.get(Media, media_id) if is_signed else _authorize_download(media_id)
    is_thumbnail = variant == THUMBNAIL_FILE
    if media is None or not (is_thumbnail or media.state == MediaState.READY):
        raise NotFoundError("Media")
    content_type = "image/jpeg" if is_thumbnail else media.content_type
    try:
        response = send_file(get_media_directory(media) / variant, content_type)
    except FileNotFoundError as error:
        raise NotFoundError("Media") from error
    # The app keeps its own copy, which it can delete at sign-out; an HTTP cache's it cannot.
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


@blueprint.put("/members/<uuid:member_id>/avatar")
@require_access(Access.MEMBER)
@blueprint.arguments(AvatarUpdateSchema, as_kwargs=True)
@blueprint.response(200, MemberSchema)
def set_avatar(actor: Actor, member_id: UUID, media_id: UUID | None) -> Member:
    """Set a member's profile picture to an upload, or remove it with a null `mediaId`."""
    return avatars.set_avatar(actor, member_id, media_id)


def _receive_file(max_megabytes: int) -> FileStorage:
    """Spool the `file` part to disk. A larger Content-Length is refused before any is read."""
    request.max_content_length = max_megabytes * BYTES_PER_MEGABYTE + MULTIPART_OVERHEAD_BYTES
    try:
        file = request.files.get("file")
    except RequestEntityTooLarge as error:
        raise FileTooLargeError(f"{max_megabytes} MB") from error
    if file is None:
        raise InvalidInputError({"file": ["Missing data for required field."]})
    return file


@require_access(Access.MEMBER)
def _authorize_download(media_id: UUID, actor: Actor) -> Media:
    return library.get_readable_media(actor, media_id)
