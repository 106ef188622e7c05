"""The textures of walls, floors and cabinets. src/domain/room/finishes.ts lists their ids."""

from collections.abc import Callable
from pathlib import Path
from zlib import crc32

from numpy.random import Generator, default_rng

from .chips import ChipLayer, draw_chips
from .marble import SOFT_STYLE, MarbleStyle, render_marble, render_strata
from .particulate import create_matrix, render_cloud
from .raster import Pixels, write_jpeg
from .walls import (
    WALL_SHAPE,
    TileGrid,
    cut_slab_into_tiles,
    render_glazed_tiles,
    render_paneling,
    render_plaster,
    render_slats,
)
from .wood import render_wood

MAX_SIZE_BYTES = 45_000
FLOOR_SIZE_PX = 512
FLOOR_SHAPE = (FLOOR_SIZE_PX, FLOOR_SIZE_PX)
# The proportions of a 620 x 900 mm cabinet front.
CABINET_SHAPE = (720, 496)
STACKED_GRID = TileGrid(16, 4)
ZELLIGE_GRID = TileGrid(12, 12)
FLOOR_MARBLE_STYLE = MarbleStyle(2, 5, 30, 3, 0.45, 0.7)


def render_floor_planks(rng: Generator) -> Pixels:
    """Transpose the vertical grain, so that the planks run across the view."""
    return render_wood(rng, ["#cfac80", "#9d7549"], FLOOR_SHAPE).swapaxes(0, 1)


RENDERERS: dict[str, Callable[[Generator], Pixels]] = {
    "wall-sage-tile": lambda rng: render_glazed_tiles(
        rng, ["#b9c6b4", "#94a793", "#dde1d5"], STACKED_GRID, 0.7
    ),
    "wall-blush-tile": lambda rng: render_glazed_tiles(
        rng, ["#e9c8b7", "#d3a38e", "#f0e2d6"], STACKED_GRID, 0.7
    ),
    "wall-white-subway": lambda rng: render_glazed_tiles(
        rng, ["#f4f3ef", "#e6e5e0", "#bdbab2"], TileGrid(6, 12, is_staggered=True), 0.4
    ),
    "wall-ivory-zellige": lambda rng: render_glazed_tiles(
        rng, ["#f0eadd", "#d5c9b2", "#cfc5b2"], ZELLIGE_GRID, 1
    ),
    "wall-ocean-zellige": lambda rng: render_glazed_tiles(
        rng, ["#527f8a", "#254652", "#8aa0a2"], ZELLIGE_GRID, 1
    ),
    "wall-marble-tile": lambda rng: cut_slab_into_tiles(
        rng,
        render_marble(rng, ["#efeeeb", "#dbdad7", "#a3a3a2", "#cbc3b4"], SOFT_STYLE, WALL_SHAPE),
        TileGrid(2, 1),
        "#bdbbb6",
    ),
    "wall-charcoal-tile": lambda rng: cut_slab_into_tiles(
        rng,
        render_cloud(rng, ["#45474a", "#36383b", "#55575a"], WALL_SHAPE[0]),
        TileGrid(2, 4, is_staggered=True),
        "#242527",
    ),
    "wall-cream-plaster": lambda rng: render_plaster(rng, ["#ece4d3", "#d6c8af"]),
    "wall-clay-plaster": lambda rng: render_plaster(rng, ["#c6957a", "#a87156"]),
    "wall-oak-slats": lambda rng: render_slats(rng, ["#cda87c", "#9c7548", "#3a2c20"]),
    "wall-forest-paneling": lambda rng: render_paneling(rng, ["#37534c", "#1e302c"]),
    "floor-greige-stone": lambda rng: render_cloud(
        rng, ["#c6baa9", "#b3a592", "#d3c9bb"], FLOOR_SIZE_PX
    ),
    "floor-grey-terrazzo": lambda rng: draw_chips(
        rng,
        create_matrix(rng, FLOOR_SIZE_PX, "#c3c3c0", 1),
        ["#a0a09e", "#e6e5e1", "#7b7c7c", "#55565a"],
        [ChipLayer(500, 2.5, 5.5), ChipLayer(2600, 1, 2.5, 0.4)],
    ),
    "floor-white-marble": lambda rng: render_marble(
        rng, ["#ebeae7", "#d4d4d3", "#8f9194", "#bdb8ae"], FLOOR_MARBLE_STYLE, FLOOR_SHAPE
    ),
    "floor-travertine": lambda rng: render_strata(
        rng, ["#ddcdb0", "#cdb894", "#b59c74", "#e9dec8"], FLOOR_SHAPE, 3
    ),
    "floor-oak-plank": render_floor_planks,
    "floor-terracotta": lambda rng: render_cloud(
        rng, ["#b5704e", "#9c5a3c", "#c98c68"], FLOOR_SIZE_PX
    ),
    "floor-concrete": lambda rng: render_cloud(
        rng, ["#9d9c98", "#868581", "#b0afab"], FLOOR_SIZE_PX
    ),
    "floor-dark-slate": lambda rng: render_strata(
        rng, ["#484b4e", "#3a3d40", "#5b5e61", "#4c4b49"], FLOOR_SHAPE, 9
    ),
    "wood-oak": lambda rng: render_wood(rng, ["#cba373", "#93683c"], CABINET_SHAPE),
    "wood-walnut": lambda rng: render_wood(rng, ["#835a3d", "#452b1b"], CABINET_SHAPE),
}


def write_room_texture(texture_id: str, output_directory: Path) -> None:
    pixels = RENDERERS[texture_id](default_rng(crc32(texture_id.encode())))
    write_jpeg(pixels, output_directory / f"{texture_id}.jpg", MAX_SIZE_BYTES)
