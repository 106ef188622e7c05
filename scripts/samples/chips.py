"""Angular particles set in a matrix: the specks of sand and the chips of terrazzo."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import product

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageDraw

from .raster import Field, Pixels, convert_to_image, parse_color

SUPERSAMPLING = 3
MAX_POSITION_ATTEMPTS = 12


@dataclass(frozen=True)
class ChipLayer:
    count: int
    min_radius_px: float
    max_radius_px: float
    # Acrylic is translucent, so a particle below the surface takes on the colour of the matrix.
    min_opacity: float = 0.85
    allows_overlap: bool = False


def create_outline(rng: Generator, radius_px: float) -> Field:
    """Return the vertices of an irregular, elongated polygon around the origin."""
    vertex_count = int(rng.integers(4, 8))
    angles = (np.arange(vertex_count) + rng.uniform(-0.38, 0.38, vertex_count)) / vertex_count
    vertices = np.exp(2j * np.pi * angles) * rng.uniform(0.8, 1.15, vertex_count) * radius_px
    vertices = vertices.real + 1j * vertices.imag * rng.uniform(0.55, 1)
    next_vertices = np.roll(vertices, -1)
    # Two points on each side replace its corners, as tumbling chamfers a real chip.
    fractions = np.array([0.1, 0.9])
    vertices = (vertices[:, None] + (next_vertices - vertices)[:, None] * fractions).ravel()
    vertices = vertices * np.exp(2j * np.pi * rng.random())
    return np.column_stack([vertices.real, vertices.imag])


def reserve_position(rng: Generator, occupied: Field, outline: Field) -> Field | None:
    """Find a centre where `outline` covers no occupied pixel and mark it; None if there is none."""
    size_px = len(occupied)
    extent = int(np.abs(outline).max()) + 2
    stencil = Image.new("1", (2 * extent + 1, 2 * extent + 1))
    ImageDraw.Draw(stencil).polygon((outline * 1.08 + extent).ravel().tolist(), fill=1)
    rows, columns = np.nonzero(np.asarray(stencil))
    for x, y in rng.integers(0, size_px, (MAX_POSITION_ATTEMPTS, 2)):
        region = ((rows + y - extent) % size_px, (columns + x - extent) % size_px)
        if not occupied[region].any():
            occupied[region] = 1
            return np.array([x, y], dtype=np.float64)
    return None


def draw_chips(
    rng: Generator, matrix: Pixels, colors: Sequence[str], layers: Sequence[ChipLayer]
) -> Pixels:
    """Scatter `layers` over the square `matrix`. Earlier `colors` are more frequent."""
    size_px = len(matrix)
    canvas_size = (size_px * SUPERSAMPLING, size_px * SUPERSAMPLING)
    canvas = convert_to_image(matrix).resize(canvas_size, Image.Resampling.NEAREST)
    draw = ImageDraw.Draw(canvas, "RGBA")
    occupied = np.zeros((size_px, size_px))
    palette = np.array([parse_color(color) for color in colors])
    weights = 0.78 ** np.arange(len(colors))

    for layer in layers:
        radii = np.geomspace(layer.max_radius_px, layer.min_radius_px, layer.count)
        chip_colors = rng.choice(palette, layer.count, p=weights / weights.sum())
        for radius_px, color in zip(radii, chip_colors, strict=True):
            outline = create_outline(rng, radius_px)
            center = (
                rng.uniform(0, size_px, 2)
                if layer.allows_overlap
                else reserve_position(rng, occupied, outline)
            )
            if center is None:
                continue
            opacity = rng.uniform(layer.min_opacity, 1)
            fill = tuple(np.clip([*(color + rng.normal(0, 6)), 255 * opacity], 0, 255).astype(int))
            # A chip that crosses a border is drawn again at the opposite border.
            shifts = [
                [
                    shift
                    for shift in (-size_px, 0, size_px)
                    if abs(value + shift - size_px / 2) < size_px / 2 + 2 * radius_px
                ]
                for value in center
            ]
            for shift in product(*shifts):
                draw.polygon(((outline + center + shift) * SUPERSAMPLING).ravel().tolist(), fill)

    return np.asarray(canvas.reduce(SUPERSAMPLING), dtype=np.float64)
