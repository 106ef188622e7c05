"""Wall coverings with joints, lit from the upper left. Each covers a 1200 mm square."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from .noise import blur_field, create_noise
from .raster import Field, Pixels, add_lightness, blend_color, fill_pixels, smooth_step
from .wood import render_wood

WALL_SIZE_PX = 768
WALL_SHAPE = (WALL_SIZE_PX, WALL_SIZE_PX)


@dataclass(frozen=True)
class TileGrid:
    column_count: int
    row_count: int
    is_staggered: bool = False

    def get_positions(self) -> tuple[Field, Field]:
        """Return each pixel's x and y in tiles. The first joints lie on the texture's borders."""
        y, x = np.indices(WALL_SHAPE) / WALL_SIZE_PX
        rows = y * self.row_count
        stagger = 0.5 * (np.floor(rows) % 2) if self.is_staggered else 0
        return (x * self.column_count + stagger) % self.column_count, rows

    def calculate_joint_distance_px(self) -> Field:
        columns, rows = self.get_positions()
        distance: Field = WALL_SIZE_PX * np.minimum(
            abs(columns - columns.round()) / self.column_count,
            abs(rows - rows.round()) / self.row_count,
        )
        return distance

    def create_tile_noise(self, rng: Generator) -> Field:
        """Return one normally distributed value for all pixels of each tile."""
        columns, rows = self.get_positions()
        values = rng.standard_normal((self.row_count, self.column_count))
        noise: Field = values[rows.astype(int), columns.astype(int)]
        return noise


def calculate_relief_light(height: Field) -> Field:
    """Return the light that a surface of `height` gains or loses on its slopes."""
    return height - np.roll(height, (1, 1), axis=(0, 1))


def add_joints(pixels: Pixels, grid: TileGrid, grout_color: str, relief: float) -> Pixels:
    distance = grid.calculate_joint_distance_px()
    height = blur_field(smooth_step(distance, 0, 3), 0.7)
    pixels = add_lightness(pixels, relief * calculate_relief_light(height))
    return blend_color(pixels, grout_color, 0.9 * (1 - smooth_step(distance, 0.2, 1.6)))


def render_glazed_tiles(
    rng: Generator, colors: Sequence[str], grid: TileGrid, unevenness: float
) -> Pixels:
    """`colors` is the light glaze, the dark glaze and the grout. Zellige has `unevenness` 1."""
    light_color, dark_color, grout_color = colors
    columns, rows = grid.get_positions()
    tilt = grid.create_tile_noise(rng) * (columns % 1 - 0.5) + grid.create_tile_noise(rng) * (
        rows % 1 - 0.5
    )
    pooling = create_noise(rng, WALL_SHAPE, 60, falloff=2.2)
    glaze = 0.5 + 0.2 * grid.create_tile_noise(rng) + unevenness * (0.16 * tilt + 0.1 * pooling)
    pixels = blend_color(fill_pixels(WALL_SHAPE, light_color), dark_color, glaze)
    glints = smooth_step(create_noise(rng, WALL_SHAPE, 36, falloff=2.4) + tilt, 1, 3.2)
    return add_joints(add_lightness(pixels, 12 * unevenness * glints), grid, grout_color, 13)


def cut_slab_into_tiles(rng: Generator, slab: Pixels, grid: TileGrid, grout_color: str) -> Pixels:
    """Give each tile another part of `slab`, so that the pattern breaks at the joints."""
    y, x = np.indices(WALL_SHAPE)
    offset_y, offset_x = ((grid.create_tile_noise(rng) * WALL_SIZE_PX).astype(int) for _ in "yx")
    tiles = slab[(y + offset_y) % len(slab), (x + offset_x) % len(slab)]
    return add_joints(add_lightness(tiles, 1.5 * grid.create_tile_noise(rng)), grid, grout_color, 6)


def render_plaster(rng: Generator, colors: Sequence[str]) -> Pixels:
    pixels = fill_pixels(WALL_SHAPE, colors[0])
    for angle_radians in (-0.7, 0.5, 1.3):
        strokes = create_noise(
            rng, WALL_SHAPE, 110, falloff=1.6, stretch=1.8, angle_radians=angle_radians
        )
        pixels = blend_color(pixels, colors[1], 0.26 * smooth_step(strokes, -1, 1.8))
        trowel_marks = smooth_step(strokes, 0.5, 0.7)
        pixels = add_lightness(pixels, 1.6 * calculate_relief_light(trowel_marks))
    return add_lightness(pixels, 0.8 * create_noise(rng, WALL_SHAPE, 4))


def add_grooves(
    pixels: Pixels, board_count: int, groove_width_px: float, groove_color: str
) -> Pixels:
    """Divide `pixels` into vertical boards."""
    columns, _ = TileGrid(board_count, 1).get_positions()
    distance = abs(columns - columns.round()) * WALL_SIZE_PX / board_count
    height = smooth_step(distance, groove_width_px / 2 - 0.8, groove_width_px / 2 + 1.2)
    pixels = add_lightness(pixels, 24 * calculate_relief_light(blur_field(height, 0.8)))
    return blend_color(pixels, groove_color, 0.9 * (1 - height))


def render_slats(rng: Generator, colors: Sequence[str]) -> Pixels:
    slat_count = 24
    wood = add_lightness(
        render_wood(rng, colors, WALL_SHAPE), 5 * TileGrid(slat_count, 1).create_tile_noise(rng)
    )
    return add_grooves(wood, slat_count, 6, colors[2])


def render_paneling(rng: Generator, colors: Sequence[str]) -> Pixels:
    brush_marks = create_noise(rng, WALL_SHAPE, 8, stretch=30, angle_radians=np.pi / 2)
    return add_grooves(
        add_lightness(fill_pixels(WALL_SHAPE, colors[0]), brush_marks), 12, 2.5, colors[1]
    )
