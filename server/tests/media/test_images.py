import pytest
from PIL import Image

from kinbell.media import images
from tests.support.clients import get_error
from tests.support.media import (
    build_phone_exif,
    decode_image,
    draw_image,
    encode_image,
    is_red,
    send_upload,
    upload_file,
)


def convert_photo(client, content, url_name="url"):
    return decode_image(client.get(upload_file(client, "photo", content)[url_name]))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP"])
def test_format_is_read_from_the_bytes(admin, image_format):
    image = convert_photo(admin, encode_image(image_format=image_format))

    assert (image.format, image.size) == ("JPEG", (64, 32))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_rotated_photo_is_stored_upright(admin, image_format):
    image = convert_photo(admin, encode_image(image_format=image_format, exif=build_phone_exif()))

    assert image.size == (32, 64)
    assert is_red(image.getpixel((16, 4)))


@pytest.mark.parametrize("url_name", ["url", "thumbnailUrl"])
def test_metadata_is_removed(admin, url_name):
    content = encode_image(exif=build_phone_exif(), xmp=b"<gps>35N</gps>", comment=b"35N")

    image = convert_photo(admin, content, url_name)

    assert image.info.keys().isdisjoint({"exif", "xmp", "comment"})


def test_50_megapixel_photo_is_scaled_down(admin):
    media = upload_file(admin, "photo", encode_image(draw_image((8160, 6120))))

    assert decode_image(admin.get(media["url"])).size == (4032, 3024)
    assert decode_image(admin.get(media["thumbnailUrl"])).size == (512, 384)


def test_photo_over_the_pixel_limit_is_refused(admin, monkeypatch):
    monkeypatch.setattr(images, "MAX_IMAGE_MEGAPIXELS", 1)

    response = send_upload(admin, "photo", encode_image(draw_image((2000, 1000))))

    assert get_error(response) == (413, "file_too_large")


def test_transparency_becomes_white(admin):
    image = convert_photo(admin, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert image.getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image()[:-60], encode_image(image_format="HEIF")[:-20]],
    ids=["empty", "svg", "truncated-jpeg", "truncated-heif"],
)
def test_unreadable_image_is_refused(admin, content):
    assert get_error(send_upload(admin, "photo", content)) == (415, "unsupported_file")


@pytest.mark.parametrize("color", ["black", "white", "#1E293B"])
def test_blank_snapshot_is_refused(admin, color):
    response = send_upload(admin, "snapshot", encode_image(Image.new("RGB", (64, 64), color)))

    assert get_error(response) == (422, "blank_image")


def test_dim_snapshot_is_accepted(admin):
    dim_image = draw_image().point(lambda level: level // 8)

    assert send_upload(admin, "snapshot", encode_image(dim_image)).status_code == 201
