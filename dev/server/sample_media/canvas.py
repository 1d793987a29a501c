"""Drawing in a 400 by 300 coordinate space, rendered large and scaled down for smooth edges."""

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 400, 300
SCALE = 6


class Canvas:
    def __init__(self, top_color: str, bottom_color: str) -> None:
        gradient = ImageOps.colorize(Image.linear_gradient("L"), top_color, bottom_color)
        self.image = gradient.resize((WIDTH * SCALE, HEIGHT * SCALE), Image.Resampling.NEAREST)
        self.draw = ImageDraw.Draw(self.image, "RGBA")

    def fill_ellipse(self, color: str, x: float, y: float, width: float, height: float) -> None:
        """Fill an ellipse centred on (`x`, `y`)."""
        box = (x - width / 2, y - height / 2, x + width / 2, y + height / 2)
        self.draw.ellipse([value * SCALE for value in box], color)

    def fill_box(
        self, color: str, x: float, y: float, width: float, height: float, radius: int = 0
    ) -> None:
        box = (x, y, x + width, y + height)
        self.draw.rounded_rectangle([value * SCALE for value in box], radius * SCALE, color)

    def fill_polygon(self, color: str, *points: tuple[float, float]) -> None:
        self.draw.polygon([(x * SCALE, y * SCALE) for x, y in points], color)

    def render_image(self) -> Image.Image:
        return self.image.reduce(2)
