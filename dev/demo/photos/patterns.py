"""Laying patterns: each maps floor coordinates to a position on one plank or tile."""

import math
from dataclasses import dataclass

import numpy as np

from demo.photos.arrays import Array, compute_rectangle_distance, sample_noise


@dataclass(frozen=True, kw_only=True)
class Pattern:
    """`along` and `across` start at a piece's center. `variation` is constant on each piece."""

    along: Array
    across: Array
    variation: Array
    length: float
    width: float

    @property
    def joint_distance(self) -> Array:
        return -compute_rectangle_distance(
            self.along, self.across, width=self.length, depth=self.width
        )


def lay_herringbone(x: Array, y: Array, *, width: float, length_ratio: int) -> Pattern:
    diagonal_x, diagonal_y = (x + y) / (width * math.sqrt(2)), (x - y) / (width * math.sqrt(2))
    column, row = np.floor(diagonal_x), np.floor(-diagonal_y)
    column_offset, row_offset = diagonal_x - column, -diagonal_y - row
    phase = (column - row) % (2 * length_ratio)
    follows_row = phase < length_ratio
    cell_index = np.where(follows_row, phase, 2 * length_ratio - 1 - phase)
    first_column = column - cell_index * follows_row
    first_row = row - cell_index * ~follows_row
    along = cell_index + np.where(follows_row, column_offset, row_offset)
    return Pattern(
        along=(along - length_ratio / 2) * width,
        across=(np.where(follows_row, row_offset, column_offset) - 0.5) * width,
        variation=sample_noise(first_column * 3.7, first_row * 5.3),
        length=width * length_ratio,
        width=width,
    )


def lay_staggered_rows(x: Array, y: Array, *, width: float, length: float) -> Pattern:
    row = np.floor(x / width)
    position = y / length + row * 0.38
    column = np.floor(position)
    return Pattern(
        along=(position - column - 0.5) * length,
        across=x - (row + 0.5) * width,
        variation=sample_noise(column * 3.7, row * 5.3),
        length=length,
        width=width,
    )
