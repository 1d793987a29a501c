"""Conversion of uploaded images to upright JPEG files without metadata. These calls block."""

from pathlib import Path

from PIL import Image, ImageOps, ImageStat
from pillow_heif import register_heif_opener

from kinbell.errors import ApiError
from kinbell.media.errors import FileTooLargeError, UnsupportedFileError
from kinbell.media.limits import MAX_IMAGE_MEGAPIXELS
from kinbell.media.storage import ORIGINAL_FILE, SOURCE_FILE, THUMBNAIL_FILE, FileProperties

register_heif_opener()

INPUT_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP")
MAX_PHOTO_SIDE = 4032
THUMBNAIL_SIZE = (512, 512)
JPEG_QUALITY = 88
# Below this standard deviation of luminance (0 to 255), an image is one flat colour.
BLANK_DEVIATION = 1.5


def convert_photo(directory: Path) -> FileProperties:
    return _write_image(_load_image(directory / SOURCE_FILE), directory)


def convert_avatar(directory: Path) -> FileProperties:
    image = ImageOps.fit(_load_image(directory / SOURCE_FILE), THUMBNAIL_SIZE)
    return _write_image(image, directory)


def convert_snapshot(directory: Path) -> FileProperties:
    """Convert a captured video frame. A failed capture reports success, with a blank image."""
    image = _load_image(directory / SOURCE_FILE)
    [deviation] = ImageStat.Stat(image.convert("L")).stddev
    if deviation < BLANK_DEVIATION:
        raise ApiError("blank_image", "The captured image is one flat colour.", 422)
    return _write_image(image, directory)


def write_thumbnail(image: Image.Image, directory: Path) -> None:
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    _save_jpeg(thumbnail, directory / THUMBNAIL_FILE)


def _load_image(path: Path) -> Image.Image:
    pixel_limit_error = FileTooLargeError(f"{MAX_IMAGE_MEGAPIXELS} megapixels")
    try:
        with Image.open(path, formats=INPUT_FORMATS) as image:
            if image.width * image.height // 1_000_000 > MAX_IMAGE_MEGAPIXELS:
                raise pixel_limit_error
            # A 50-megapixel JPEG is decoded at half size, in a quarter of the memory.
            divisor = max(1, max(image.size) // MAX_PHOTO_SIDE)
            image.draft(None, (max(1, image.width // divisor), max(1, image.height // divisor)))
            image.thumbnail((MAX_PHOTO_SIDE, MAX_PHOTO_SIDE))
            ImageOps.exif_transpose(image, in_place=True)
            return _convert_to_rgb(image)
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    # Pillow and libheif report damaged files with all of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise UnsupportedFileError("an image") from error


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        return image
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def _write_image(image: Image.Image, directory: Path) -> FileProperties:
    path = directory / ORIGINAL_FILE
    _save_jpeg(image, path)
    write_thumbnail(image, directory)
    return FileProperties("image/jpeg", path.stat().st_size, image.width, image.height)


def _save_jpeg(image: Image.Image, path: Path) -> None:
    # Only the colour profile is kept. Pillow copies the source's comment unless given another.
    icc_profile = image.info.get("icc_profile")
    image.save(path, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile, comment=b"", xmp=b"")
