"""A pinhole camera that looks at the origin of the floor, and the light and walls around it."""

import math
from io import BytesIO

import numpy as np
from PIL import Image

from demo.photos.arrays import (
    Array,
    compute_ramp,
    compute_rectangle_distance,
    mix_values,
    parse_color,
)

WIDTH_PIXELS = 1440
HEIGHT_PIXELS = 900
FOCAL_LENGTH_PIXELS = 1400
BASEBOARD_HEIGHT = 0.42


class Camera:
    """`x` and `y` hold the floor coordinates that each pixel shows."""

    def __init__(self, *, height: float, pitch_degrees: float, yaw_degrees: float) -> None:
        pitch, yaw = math.radians(pitch_degrees), math.radians(yaw_degrees)
        rows, columns = np.indices((HEIGHT_PIXELS, WIDTH_PIXELS), dtype=np.float32)
        right = (columns - WIDTH_PIXELS / 2) / FOCAL_LENGTH_PIXELS
        down = (rows - HEIGHT_PIXELS / 2) / FOCAL_LENGTH_PIXELS
        ray_length = height / (math.sin(pitch) + down * math.cos(pitch))
        setback = height / math.tan(pitch)
        forward = (math.cos(pitch) - down * math.sin(pitch)) * ray_length - setback

        self.x: Array = right * ray_length * math.cos(yaw) - forward * math.sin(yaw)
        self.y: Array = right * ray_length * math.sin(yaw) + forward * math.cos(yaw)
        self._position = (setback * math.sin(yaw), -setback * math.cos(yaw), height)
        self._exposure: Array = 1.02 - 0.36 * (right**2 + down**2) - 0.16 * down

    def add_sunlight(self, color: Array, *, center_x: float, center_y: float) -> Array:
        """Brighten the floor where the sun falls through a window of four panes."""
        x = self.x - center_x
        y = self.y - center_y - 0.3 * x
        distance = compute_rectangle_distance(abs(x) - 0.85, abs(y) - 0.52, width=1.55, depth=0.92)
        sunlight = compute_ramp(distance, 0.06, -0.06) + 0.3 * compute_ramp(distance, 2.5, 0)
        return color * (0.92 + 0.21 * sunlight)

    def add_walls(self, color: Array, *, left_x: float, back_y: float, paint_color: str) -> Array:
        camera_x, camera_y, camera_height = self._position
        # The height at which each ray crosses a wall, negative when it meets the floor first.
        left_z = camera_height * (left_x - self.x) / np.maximum(camera_x - self.x, 0.01)
        back_z = camera_height * (self.y - back_y) / np.maximum(self.y - camera_y, 0.01)
        z = np.maximum(left_z, back_z)

        is_painted = compute_ramp(z, BASEBOARD_HEIGHT, BASEBOARD_HEIGHT + 0.008)
        wall = mix_values(parse_color("#f7f5f0"), parse_color(paint_color), is_painted)
        for groove_z in (0, 0.06, BASEBOARD_HEIGHT - 0.08, BASEBOARD_HEIGHT + 0.008):
            wall *= 0.84 + 0.16 * compute_ramp(abs(z - groove_z), 0, 0.018)
        wall *= 0.9 + 0.1 * compute_ramp(left_z - back_z, -0.006, 0.006)

        wall_distance = np.minimum(self.x - left_x, back_y - self.y)
        floor = color * (0.7 + 0.3 * compute_ramp(wall_distance, -0.4, 0.5))
        return mix_values(floor, wall, compute_ramp(z, 0, 0.008))

    def encode_jpeg(self, color: Array) -> bytes:
        channels = (np.clip(color * self._exposure, 0, 1) * 255).astype(np.uint8)
        buffer = BytesIO()
        Image.fromarray(np.moveaxis(channels, 0, -1)).save(buffer, "JPEG", quality=88)
        return buffer.getvalue()
