"""Draws the launcher icons, notification icon, TV banner and splash logo from the bell mark."""

from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

ROOT_DIRECTORY = Path(__file__).parents[2]
ANDROID_RESOURCE_DIRECTORY = ROOT_DIRECTORY / "android/app/src/main/res"
IOS_ASSET_DIRECTORY = ROOT_DIRECTORY / "ios/Kinbell/Images.xcassets"

ANDROID_DENSITY_SCALES = {"mdpi": 1, "hdpi": 1.5, "xhdpi": 2, "xxhdpi": 3, "xxxhdpi": 4}
PRIMARY_COLOR = "#005F73"
TRANSPARENT = (0, 0, 0, 0)
# Pillow does not antialias shapes, so each image is drawn at this size and scaled down.
CANVAS_SIZE = 3072
SPLASH_LOGO_DP = 112
# Android centres the splash logo on a canvas of this size.
SPLASH_CANVAS_DP = 288


def draw_bell(image: Image.Image, center_x: float, center_y: float, height: float) -> None:
    """Draw the white bell. Its coordinates are percentages of `height`, from the centre."""

    def scale_points(*points: tuple[float, float]) -> list[tuple[float, float]]:
        return [(center_x + x * height / 100, center_y + y * height / 100) for x, y in points]

    draw = ImageDraw.Draw(image)
    crown = scale_points((-9, -50), (9, -32))
    dome = scale_points((-32, -39), (32, 25))
    body = scale_points((-32, -7), (32, -7), (32, 17), (41, 27), (-41, 27), (-32, 17))
    rim = scale_points((-42.2, 25.6), (42.2, 34))
    clapper = scale_points((-11, 28), (11, 50))
    draw.ellipse(crown, "white")
    draw.ellipse(dome, "white")
    draw.polygon(body, "white")
    draw.rounded_rectangle(rim, height * 0.04, "white")
    draw.pieslice(clapper, 0, 180, "white")


def draw_icon(bell_ratio: float, background: str | tuple[int, ...] = TRANSPARENT) -> Image.Image:
    image = Image.new("RGBA", (CANVAS_SIZE, CANVAS_SIZE), background)
    draw_bell(image, CANVAS_SIZE / 2, CANVAS_SIZE / 2, CANVAS_SIZE * bell_ratio)
    return image


def draw_logo(tile_ratio: float) -> Image.Image:
    """Draw the bell on a rounded tile that spans `tile_ratio` of the image."""
    image = Image.new("RGBA", (CANVAS_SIZE, CANVAS_SIZE), TRANSPARENT)
    tile_size = CANVAS_SIZE * tile_ratio
    start, end = (CANVAS_SIZE - tile_size) / 2, (CANVAS_SIZE + tile_size) / 2
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((start, start, end, end), tile_size * 0.3, PRIMARY_COLOR)
    draw_bell(image, CANVAS_SIZE / 2, CANVAS_SIZE / 2, tile_size * 0.54)
    return image


def draw_banner() -> Image.Image:
    width, height = CANVAS_SIZE, CANVAS_SIZE * 9 // 16
    image = Image.new("RGB", (width, height), PRIMARY_COLOR)
    draw_bell(image, width * 0.21, height / 2, height * 0.36)
    ImageDraw.Draw(image).text(
        (width * 0.35, height / 2),
        "Kinbell",
        "white",
        ImageFont.load_default(height * 0.3),
        anchor="lm",
        stroke_width=height * 0.006,
    )
    return image


def save_image(image: Image.Image, path: Path, width: float) -> None:
    size = (round(width), round(width * image.height / image.width))
    path.parent.mkdir(exist_ok=True)
    image.resize(size, Image.Resampling.LANCZOS).save(path, optimize=True)


def write_android_images() -> None:
    resources = [
        ("mipmap", "ic_launcher", draw_logo(0.92), 48),
        # A launcher's mask may hide all but the central 66 dp of an adaptive icon.
        ("mipmap", "ic_launcher_foreground", draw_icon(0.38), 108),
        ("drawable", "ic_notification", draw_icon(0.88), 24),
        ("drawable", "splash_logo", draw_logo(SPLASH_LOGO_DP / SPLASH_CANVAS_DP), SPLASH_CANVAS_DP),
        ("drawable", "tv_banner", draw_banner(), 160),
    ]
    for resource_type, name, image, width_dp in resources:
        for density, scale in ANDROID_DENSITY_SCALES.items():
            path = ANDROID_RESOURCE_DIRECTORY / f"{resource_type}-{density}/{name}.png"
            save_image(image, path, width_dp * scale)


def write_ios_images() -> None:
    # The App Store refuses an icon with an alpha channel.
    app_icon = draw_icon(0.56, PRIMARY_COLOR).convert("RGB")
    save_image(app_icon, IOS_ASSET_DIRECTORY / "AppIcon.appiconset/icon.png", 1024)
    logo = draw_logo(1)
    for scale in (2, 3):
        path = IOS_ASSET_DIRECTORY / f"SplashLogo.imageset/logo@{scale}x.png"
        save_image(logo, path, SPLASH_LOGO_DP * scale)


if __name__ == "__main__":
    write_android_images()
    write_ios_images()
