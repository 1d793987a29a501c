import io
import math
from collections.abc import Callable
from functools import partial
from random import Random

from sample_media.canvas import WIDTH, Canvas


def draw_meadow() -> Canvas:
    canvas = Canvas("#8FCDEB", "#F4FBF3")
    for x, y in [(80, 55), (290, 80)]:
        canvas.fill_box("#FFFFFF", x - 42, y, 84, 20, 10)
        canvas.fill_ellipse("#FFFFFF", x - 6, y, 44, 36)
    canvas.fill_ellipse("#A8D48A", 60, 260, 460, 240)
    canvas.fill_ellipse("#7DBB6C", 340, 300, 560, 260)
    return canvas


def draw_flowers(petal_colors: list[str], center_color: str, size: int) -> Canvas:
    canvas = draw_meadow()
    random = Random(size)
    for row_y in (150, 205, 258):
        for column_x in range(random.randrange(size * 2), WIDTH + size, size * 3):
            x, y = column_x + random.uniform(-8, 8), row_y + random.uniform(-18, 18)
            petal_color = random.choice(petal_colors)
            canvas.fill_box("#3F8048", x - 1.5, y, 3, 170)
            canvas.fill_ellipse("#4F9657", x + size / 2, y + size * 1.7, size, size / 2.5)
            for angle in (index * math.tau / 7 for index in range(7)):
                petal = (x + math.cos(angle) * size * 0.65, y + math.sin(angle) * size * 0.65)
                canvas.fill_ellipse(petal_color, *petal, size * 0.75, size * 0.75)
            canvas.fill_ellipse(center_color, x, y, size * 0.85, size * 0.85)
    return canvas


def draw_cherry_tree() -> Canvas:
    canvas = draw_meadow()
    canvas.fill_polygon("#6B4A3A", (182, 265), (194, 130), (208, 130), (220, 265))
    random = Random(1)
    for _ in range(260):
        angle, distance = random.uniform(0, math.tau), math.sqrt(random.random())
        x, y = 200 + math.cos(angle) * distance * 112, 112 + math.sin(angle) * distance * 68
        size = random.uniform(16, 36)
        canvas.fill_ellipse(random.choice(["#F9C6D6", "#F4A9C2", "#FDE1EA"]), x, y, size, size)
    return canvas


def draw_mountain() -> Canvas:
    canvas = Canvas("#6FB1DE", "#FFE9D6")
    canvas.fill_polygon("#56699A", (10, 210), (180, 70), (220, 70), (390, 210))
    snow_line = [(266, 108), (238, 102), (222, 120), (200, 102), (176, 120), (162, 102), (134, 108)]
    canvas.fill_polygon("#FFFFFF", (180, 70), (220, 70), *snow_line)
    canvas.fill_ellipse("#35695A", 10, 215, 260, 90)
    canvas.fill_ellipse("#417A62", 400, 215, 240, 70)
    canvas.fill_box("#5C9CC4", 0, 210, WIDTH, 90)
    for index in range(4):
        canvas.fill_box("#FFFFFF55", 130 + index * 14, 226 + index * 16, 140 - index * 28, 3, 1)
    return canvas


def draw_sunset(boat_x: float = 120) -> Canvas:
    canvas = Canvas("#7C5FA6", "#FFB347")
    canvas.fill_ellipse("#FFE7A833", 250, 170, 150, 150)
    canvas.fill_ellipse("#FFE7A8", 250, 170, 92, 92)
    canvas.fill_box("#37507F", 0, 185, WIDTH, 115)
    for index in range(6):
        canvas.fill_box("#FFD58AAA", 205 + index * 6, 194 + index * 15, 90 - index * 12, 4, 2)
    canvas.fill_polygon("#FFF6EA", (boat_x, 140), (boat_x, 212), (boat_x + 42, 212))
    canvas.fill_polygon("#F3D9C4", (boat_x - 5, 158), (boat_x - 5, 212), (boat_x - 32, 212))
    hull = [(boat_x - 40, 217), (boat_x + 48, 217), (boat_x + 32, 234), (boat_x - 28, 234)]
    canvas.fill_polygon("#1E2A47", *hull)
    return canvas


def draw_table(wall_color: str) -> Canvas:
    canvas = Canvas(wall_color, "#FFF8EE")
    canvas.fill_box("#C99B6D", 0, 205, WIDTH, 95)
    canvas.fill_ellipse("#00000022", 200, 254, 250, 44)
    canvas.fill_ellipse("#FFFFFF", 200, 247, 244, 44)
    return canvas


def draw_cake() -> Canvas:
    canvas = draw_table("#F9CBD3")
    colors = ["#5DBCD2", "#FFC657", "#E8697F", "#7DBB6C"]
    for index, x in enumerate(range(0, WIDTH, 40)):
        canvas.fill_polygon(colors[index % 4], (x + 2, 0), (x + 38, 0), (x + 20, 38))
    for index, x in enumerate(range(148, 250, 25)):
        canvas.fill_box(colors[index % 4], x, 108, 6, 44, 2)
        canvas.fill_ellipse("#FFA928", x + 3, 97, 10, 18)
    canvas.fill_box("#F2C789", 115, 150, 170, 100, 12)
    canvas.fill_box("#E8697F", 115, 206, 170, 12)
    canvas.fill_box("#FFFDF8", 111, 146, 178, 30, 12)
    for x in range(126, 280, 37):
        canvas.fill_ellipse("#FFFDF8", x, 174, 30, 28)
        canvas.fill_ellipse("#D6334A", x, 145, 17, 18)
    return canvas


def draw_tea() -> Canvas:
    canvas = draw_table("#A9CFC3")
    canvas.fill_ellipse("#2B7C8C", 272, 186, 62, 62)
    canvas.fill_ellipse("#E2E9DE", 272, 186, 36, 36)
    canvas.fill_box("#2B8C9E", 135, 140, 130, 110, 44)
    canvas.fill_box("#2B8C9E", 135, 140, 130, 50)
    canvas.fill_ellipse("#F6FBF8", 200, 140, 130, 30)
    canvas.fill_ellipse("#9DB85A", 200, 142, 112, 20)
    for x, y in [(174, 70), (197, 52), (220, 70)]:
        canvas.fill_box("#FFFFFFAA", x, y, 7, 46, 3)
    return canvas


def draw_pill_box() -> Canvas:
    canvas = Canvas("#E3CBA9", "#C99B6D")
    canvas.fill_box("#00000022", 50, 86, 308, 140, 16)
    canvas.fill_box("#FFFFFF", 46, 80, 308, 140, 16)
    colors = ["#F4A9B4", "#F8C592", "#F6E08C", "#A9DBA5", "#9FD6E6", "#A9B9F0", "#CDB2EA"]
    for index, color in enumerate(colors):
        x = 55 + index * 42
        for y in (90, 153):
            canvas.fill_box(color, x, y, 38, 57, 8)
            if index > 2:
                canvas.fill_ellipse("#FFFFFF", x + 14, y + 18, 14, 14)
                canvas.fill_box("#C2604A", x + 10, y + 34, 22, 10, 5)
    return canvas


SCENES: dict[str, Callable[[], Canvas]] = {
    "cosmos": partial(draw_flowers, ["#F27BA3", "#FFFFFF", "#D9509A"], "#FFC657", 20),
    "sunflowers": partial(draw_flowers, ["#FFC425", "#FFB020"], "#6B4226", 32),
    "cornflowers": partial(draw_flowers, ["#6F86E8", "#A38BEA"], "#FFF3C4", 15),
    "cherry_tree": draw_cherry_tree,
    "mountain": draw_mountain,
    "sunset": draw_sunset,
    "cake": draw_cake,
    "tea": draw_tea,
    "pill_box": draw_pill_box,
}


def encode_picture(scene_name: str) -> bytes:
    output = io.BytesIO()
    SCENES[scene_name]().render_image().save(output, "JPEG", quality=92)
    return output.getvalue()
