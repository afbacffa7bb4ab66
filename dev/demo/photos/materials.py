"""Surface colors before lighting."""

import numpy as np

from demo.photos.arrays import Array, compute_ramp, mix_values, parse_color, sample_noise
from demo.photos.patterns import Pattern


def shade_wood(pattern: Pattern, *, light_color: str, dark_color: str) -> Array:
    # Offsetting by `variation` cuts each plank from a different part of the log.
    along = pattern.along + pattern.variation * 37
    across = pattern.across + pattern.variation * 11
    # A plank meets the growth rings at a slight angle, which makes the arches of flat-sawn wood.
    ring_radius = np.hypot(
        pattern.across + 0.16 * np.sin(pattern.variation * 90),
        0.17 + 0.05 * np.sin(along * 0.7),
    )
    ring_phase = ring_radius * 330 + 1.1 * sample_noise(along * 1.2, across * 12)
    rings = compute_ramp(np.sin(ring_phase), 0.1, 1)
    darkness = (
        0.36
        + 0.13 * pattern.variation
        + 0.16 * rings
        + 0.06 * sample_noise(along * 0.7, across * 14)
        + 0.06 * sample_noise(along * 2, across * 90)
        + 0.05 * sample_noise(along * 22, across * 210) * (0.6 + rings)
    )
    color = mix_values(parse_color(light_color), parse_color(dark_color), darkness)
    return color * (0.56 + 0.44 * compute_ramp(pattern.joint_distance, 0, 0.009))


def shade_tile(pattern: Pattern) -> Array:
    along = pattern.along + pattern.variation * 23
    clouds = _sample_fractal_noise(along * 2, pattern.across * 5)
    darkness = 0.5 + 0.16 * pattern.variation + 0.07 * clouds
    color = mix_values(parse_color("#c9cdd1"), parse_color("#747b83"), darkness)
    bevel = 0.74 + 0.26 * compute_ramp(pattern.joint_distance, 0.006, 0.017)
    grout = compute_ramp(pattern.joint_distance, 0.009, 0.005)
    return mix_values(color * bevel, parse_color("#dddbd5"), grout)


def shade_concrete(x: Array, y: Array) -> Array:
    stains = _sample_fractal_noise(x * 0.7, y * 0.7)
    grit = sample_noise(x * 110, y * 110)
    pits = compute_ramp(sample_noise(x * 23 + y * 9, y * 23 - x * 9) + 0.3 * stains, 2.6, 3.3)
    darkness = 0.4 + 0.09 * stains + 0.05 * grit + 0.6 * pits
    return mix_values(parse_color("#d3d0c8"), parse_color("#85827b"), darkness)


def draw_crack(color: Array, x: Array, y: Array) -> Array:
    distance = abs(x - 0.6 * y + 0.07 * _sample_fractal_noise(y * 0.9, x * 0.3))
    return color * (0.45 + 0.55 * compute_ramp(distance, 0.001, 0.013))


def draw_chalk_line(color: Array, *, along: Array, across: Array) -> Array:
    coverage = 0.6 * compute_ramp(abs(across), 0.016, 0.003) + 0.14 * compute_ramp(
        abs(across), 0.07, 0
    )
    dust = 1 + 0.25 * sample_noise(along * 60, across * 60)
    return mix_values(color, parse_color("#2563eb"), coverage * dust)


def _sample_fractal_noise(x: Array, y: Array) -> Array:
    noise = sample_noise(x, y)
    for octave in range(1, 5):
        noise += sample_noise(x * 2.3**octave, y * 2.3**octave) * 0.62**octave
    return noise
