"""Generated media files, and requests that upload them."""

import io
import wave
from pathlib import Path
from uuid import uuid4

import av
from PIL import ExifTags, Image

RED, BLUE = (255, 0, 0), (0, 0, 255)
LOCATION = "+35.6586+139.7454/"


def draw_image(size=(64, 32)):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1]))
    return image


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or draw_image()).save(output, image_format, **options)
    return output.getvalue()


def decode_image(response):
    return Image.open(io.BytesIO(response.data))


def build_phone_exif():
    """Return EXIF data with a location, for a photo that must be turned 90 degrees clockwise."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 39.0, 31.0)}
    return exif.tobytes()


def is_red(pixel):
    return pixel[0] > 200 and pixel[2] < 60


def encode_audio(seconds=1):
    output = io.BytesIO()
    with wave.open(output, "wb") as audio:
        audio.setparams((1, 2, 8000, 0, "NONE", ""))
        audio.writeframes(b"\x00\x10" * 8000 * seconds)
    return output.getvalue()


def encode_video(seconds=2, frame_rate=5):
    """Return a MOV file as a phone held upright records it: with a rotation and a location."""
    output = io.BytesIO()
    with av.open(output, "w", format="mov") as container:
        container.metadata["location"] = LOCATION
        video = container.add_stream("mpeg4", frame_rate, width=64, height=32)
        video.set_display_rotation(-90)
        audio = container.add_stream("aac", 8000, layout="mono")
        for _ in range(seconds * frame_rate):
            container.mux(video.encode(av.VideoFrame.from_image(draw_image())))
        with av.open(io.BytesIO(encode_audio(seconds))) as source:
            for frame in source.decode(audio=0):
                container.mux(audio.encode(frame))
        container.mux(video.encode())
        container.mux(audio.encode())
    return output.getvalue()


def send_upload(client, kind, content, client_id=None):
    return client.post(
        "/media",
        query_string={"kind": kind, "clientId": client_id or str(uuid4())},
        data={"file": (io.BytesIO(content), "photo.jpg", "image/jpeg")},
    )


def upload_file(client, kind, content=None):
    encode_default = {"ringtone": encode_audio, "video": encode_video}.get(kind, encode_image)
    response = send_upload(client, kind, content or encode_default())
    assert response.status_code == 201, response.json
    return response.json


def list_stored_media_ids(client):
    """Return the ids of the media in the client's group that have files on disk."""
    group_directory = Path(client.app.config["MEDIA_DIRECTORY"], client.group_id)
    return {path.name for path in group_directory.glob("*")}


def create_album(staff, patient, title="Garden"):
    response = staff.post("/albums", {"patientId": patient.member_id, "title": title})
    assert response.status_code == 201, response.json
    return response.json


def add_photo(staff, album, **fields):
    body = {"mediaId": upload_file(staff, "photo")["id"], **fields}
    response = staff.post(f"/albums/{album['id']}/photos", body)
    assert response.status_code == 201, response.json
    return response.json


def set_avatar(client, member_id):
    media_id = upload_file(client, "avatar")["id"]
    return client.put(f"/members/{member_id}/avatar", {"mediaId": media_id})
