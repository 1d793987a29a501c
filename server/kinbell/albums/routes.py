from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from kinbell.albums import schemas, service
from kinbell.albums.models import Album, Photo
from kinbell.groups.access import Access, Actor, require_access
from kinbell.paging import Page, PageQuerySchema

blueprint = Blueprint("albums", __name__)


@blueprint.get("/albums")
@require_access(Access.MEMBER)
@blueprint.arguments(schemas.AlbumQuerySchema, location="query")
@blueprint.response(200, schemas.AlbumPageSchema)
def list_albums(query: dict[str, Any], actor: Actor) -> Page[Album]:
    """List albums, most recently added to first. A patient receives only their own."""
    return service.list_albums(actor, **query)


@blueprint.post("/albums")
@require_access(Access.STAFF)
@blueprint.arguments(schemas.AlbumCreationSchema, as_kwargs=True)
@blueprint.response(201, schemas.AlbumSchema)
def create_album(actor: Actor, patient_id: UUID, title: str) -> Album:
    """Create an empty album for a patient."""
    return service.create_album(actor, patient_id, title)


@blueprint.get("/albums/<uuid:album_id>")
@require_access(Access.MEMBER)
@blueprint.response(200, schemas.AlbumSchema)
def get_album(actor: Actor, album_id: UUID) -> Album:
    """Return one album."""
    return service.get_album(actor, album_id)


@blueprint.patch("/albums/<uuid:album_id>")
@require_access(Access.STAFF)
@blueprint.arguments(schemas.AlbumUpdateSchema, as_kwargs=True)
@blueprint.response(200, schemas.AlbumSchema)
def rename_album(actor: Actor, album_id: UUID, title: str) -> Album:
    """Rename an album."""
    return service.rename_album(actor, album_id, title)


@blueprint.delete("/albums/<uuid:album_id>")
@require_access(Access.STAFF)
@blueprint.response(204)
def delete_album(actor: Actor, album_id: UUID) -> None:
    """Delete an album with its photos and their files."""
    service.delete_album(actor, album_id)


@blueprint.get("/albums/<uuid:album_id>/photos")
@require_access(Access.MEMBER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.PhotoPageSchema)
def list_photos(query: dict[str, Any], actor: Actor, album_id: UUID) -> Page[Photo]:
    """List an album's photos, newest first."""
    return service.list_photos(service.get_album(actor, album_id), **query)


@blueprint.post("/albums/<uuid:album_id>/photos")
@require_access(Access.STAFF)
@blueprint.arguments(schemas.PhotoCreationSchema, as_kwargs=True)
@blueprint.response(201, schemas.PhotoSchema)
def add_photo(actor: Actor, album_id: UUID, media_id: UUID, snapshot_id: UUID | None) -> Photo:
    """Put an upload in an album. `snapshotId` names the in-call snapshot that it flattens."""
    return service.add_photo(actor, album_id, media_id, snapshot_id)


@blueprint.get("/photos/<uuid:photo_id>")
@require_access(Access.MEMBER)
@blueprint.response(200, schemas.PhotoDetailSchema)
def get_photo(actor: Actor, photo_id: UUID) -> Photo:
    """Return one photo with the strokes that were drawn on it."""
    return service.get_photo(actor, photo_id)


@blueprint.delete("/photos/<uuid:photo_id>")
@require_access(Access.STAFF)
@blueprint.response(204)
def delete_photo(actor: Actor, photo_id: UUID) -> None:
    """Delete a photo and its files."""
    service.delete_photo(actor, photo_id)
