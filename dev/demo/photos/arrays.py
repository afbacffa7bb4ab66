"""Per-pixel arithmetic. A color array has its three channels on the first axis."""

from functools import cache
from typing import Any

import numpy as np
from numpy.typing import NDArray
from PIL import ImageColor

Array = NDArray[np.floating[Any]]

NOISE_SEED = 418
NOISE_TEXTURE_SIZE = 1024
NOISE_TEXELS_PER_UNIT = 16


def parse_color(hex_color: str) -> Array:
    return np.array(ImageColor.getrgb(hex_color), dtype=np.float32).reshape(3, 1, 1) / 255


def mix_values(first: Array, second: Array, ratio: Array) -> Array:
    return first + (second - first) * ratio


def compute_ramp(values: Array, start: float, end: float) -> Array:
    """Rise smoothly from 0 at `start` to 1 at `end`, which may be the lower of the two."""
    ratio: Array = np.clip((values - start) / (end - start), 0, 1)
    return ratio * ratio * (3 - 2 * ratio)


def compute_rectangle_distance(x: Array, y: Array, *, width: float, depth: float) -> Array:
    """Return the distance to a rectangle centered on the origin, negative inside it."""
    distance: Array = np.maximum(abs(x) - width / 2, abs(y) - depth / 2)
    return distance


def sample_noise(x: Array, y: Array) -> Array:
    """Return smooth noise with mean 0, standard deviation 1 and features about one unit wide."""
    column, row = (
        (coordinate * NOISE_TEXELS_PER_UNIT).astype(np.int32) & (NOISE_TEXTURE_SIZE - 1)
        for coordinate in (x, y)
    )
    noise: Array = _build_noise_texture().take(row * NOISE_TEXTURE_SIZE + column)
    return noise


@cache
def _build_noise_texture() -> Array:
    """Blur white noise in the frequency domain, which makes the texture tile seamlessly."""
    white_noise = np.random.default_rng(NOISE_SEED).normal(size=(NOISE_TEXTURE_SIZE,) * 2)
    gains = np.exp(-((np.fft.fftfreq(NOISE_TEXTURE_SIZE) * NOISE_TEXELS_PER_UNIT * 1.6) ** 2))
    texture = np.fft.ifft2(np.fft.fft2(white_noise) * np.outer(gains, gains)).real
    return np.asarray(texture / texture.std(), dtype=np.float32)
