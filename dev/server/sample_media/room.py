"""A living room as a monitoring camera sees it."""

from sample_media.canvas import HEIGHT, WIDTH, Canvas


def draw_living_room(sky_color: str, shade_color: str, cat_x: float) -> Canvas:
    canvas = Canvas("#E9DFD0", "#D9CBB6")
    canvas.fill_box("#B08D68", 0, 215, WIDTH, 85)
    canvas.fill_box("#FFFFFF", 36, 40, 112, 112, 4)
    for pane_x in (42, 95):
        canvas.fill_box(sky_color, pane_x, 46, 47, 100)
    canvas.fill_ellipse("#8FB3AE", 200, 262, 280, 50)

    canvas.fill_box("#3F7C85", 220, 112, 120, 110, 22)
    canvas.fill_box("#7D5A80", 250, 140, 60, 70, 24)
    canvas.fill_ellipse("#EDEDF0", 280, 112, 48, 46)
    canvas.fill_ellipse("#E8C1A4", 280, 121, 38, 42)
    canvas.fill_box("#C96F5B", 238, 186, 84, 52, 14)
    for arm_x in (206, 324):
        canvas.fill_box("#356A72", arm_x, 165, 30, 70, 14)

    canvas.fill_ellipse("#4A4540", cat_x, 250, 48, 24)
    canvas.fill_ellipse("#4A4540", cat_x + 24, 238, 22, 20)
    canvas.fill_box("#4A4540", cat_x - 25, 222, 6, 30, 3)
    for ear_x in (cat_x + 14, cat_x + 25):
        canvas.fill_polygon("#4A4540", (ear_x, 234), (ear_x + 4, 222), (ear_x + 9, 234))

    canvas.fill_box(shade_color, 0, 0, WIDTH, HEIGHT)
    return canvas
