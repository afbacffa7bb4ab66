"""One function for each photo, returning its JPEG."""

import numpy as np

from demo.photos.arrays import (
    compute_ramp,
    compute_rectangle_distance,
    mix_values,
    parse_color,
)
from demo.photos.camera import Camera
from demo.photos.materials import (
    draw_chalk_line,
    draw_crack,
    shade_concrete,
    shade_tile,
    shade_wood,
)
from demo.photos.patterns import lay_herringbone, lay_staggered_rows


def render_oak_herringbone() -> bytes:
    camera = Camera(height=4.6, pitch_degrees=47, yaw_degrees=18)
    pattern = lay_herringbone(camera.x, camera.y, width=0.3, length_ratio=5)
    color = shade_wood(pattern, light_color="#e6bd85", dark_color="#96622f")
    color = camera.add_sunlight(color, center_x=1.1, center_y=0.2)
    color = camera.add_walls(color, left_x=-3.1, back_y=2.1, paint_color="#cfd6cd")
    return camera.encode_jpeg(color)


def render_walnut_sample() -> bytes:
    camera = Camera(height=3.6, pitch_degrees=72, yaw_degrees=-7)
    pattern = lay_herringbone(camera.x, camera.y, width=0.25, length_ratio=4)
    walnut = shade_wood(pattern, light_color="#a3704a", dark_color="#3a2114")
    distance = compute_rectangle_distance(camera.x, camera.y, width=2.8, depth=1.8)
    edge_distance = compute_rectangle_distance(camera.x, camera.y + 0.03, width=2.8, depth=1.8)
    color = parse_color("#ece8e1") * (0.5 + 0.5 * compute_ramp(edge_distance, -0.1, 0.12))
    color = mix_values(color, parse_color("#3a2618"), compute_ramp(edge_distance, 0.003, 0))
    return camera.encode_jpeg(mix_values(color, walnut, compute_ramp(distance, 0.003, 0)))


def render_grey_tile() -> bytes:
    camera = Camera(height=3.8, pitch_degrees=56, yaw_degrees=-8)
    color = shade_tile(lay_herringbone(camera.x, camera.y, width=0.33, length_ratio=4))
    return camera.encode_jpeg(color)


def render_cracked_slab() -> bytes:
    camera = Camera(height=4.2, pitch_degrees=48, yaw_degrees=32)
    color = draw_crack(shade_concrete(camera.x, camera.y), camera.x, camera.y)
    color = camera.add_walls(color, left_x=-2.3, back_y=2, paint_color="#cfd6cd")
    return camera.encode_jpeg(color)


def render_chalk_lines() -> bytes:
    camera = Camera(height=4.4, pitch_degrees=52, yaw_degrees=24)
    color = shade_concrete(camera.x + 20, camera.y)
    color = draw_chalk_line(color, along=camera.x, across=camera.y)
    for offset in (-0.53, 0, 0.53):
        color = draw_chalk_line(color, along=camera.y, across=camera.x + offset)
    return camera.encode_jpeg(camera.add_sunlight(color, center_x=1.6, center_y=1.6))


def render_vinyl_plank() -> bytes:
    camera = Camera(height=4.8, pitch_degrees=42, yaw_degrees=35)
    pattern = lay_staggered_rows(camera.x, camera.y, width=0.58, length=4)
    color = shade_wood(pattern, light_color="#cfc2b0", dark_color="#766858")
    color = camera.add_walls(color, left_x=-2.4, back_y=2.4, paint_color="#b9c7d6")
    return camera.encode_jpeg(color)


def render_gym_floor() -> bytes:
    camera = Camera(height=5.5, pitch_degrees=48, yaw_degrees=-28)
    pattern = lay_staggered_rows(camera.x, camera.y, width=0.19, length=3.5)
    color = shade_wood(pattern, light_color="#f4dcab", dark_color="#c79a5a")
    radius = np.hypot(camera.x + 2.4, camera.y - 0.8)
    color = mix_values(color, color * parse_color("#3f74ff"), compute_ramp(radius, 2.01, 2))
    line_distance = np.minimum(abs(radius - 4.4), abs(camera.y - 0.8))
    color = mix_values(color, parse_color("#23262d"), compute_ramp(line_distance, 0.09, 0.08))
    return camera.encode_jpeg(color)


def render_oak_landing() -> bytes:
    camera = Camera(height=4.4, pitch_degrees=45, yaw_degrees=48)
    pattern = lay_staggered_rows(camera.x, camera.y, width=0.27, length=3.6)
    color = shade_wood(pattern, light_color="#cf9460", dark_color="#74401f")
    color = camera.add_sunlight(color, center_x=0.4, center_y=0.1)
    color = camera.add_walls(color, left_x=-2, back_y=2.1, paint_color="#e4dccb")
    return camera.encode_jpeg(color)
