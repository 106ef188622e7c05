"""Wood with vertical grain. `colors` is the light and the dark colour of its growth rings."""

from collections.abc import Sequence

import numpy as np
from numpy.random import Generator

from .noise import create_noise, displace_field
from .raster import Field, Pixels, Shape, add_lightness, blend_color, fill_pixels, smooth_step


def render_wood(rng: Generator, colors: Sequence[str], shape: Shape) -> Pixels:
    def create_grain(width_px: float, stretch: float, falloff: float) -> Field:
        return create_noise(
            rng, shape, width_px, falloff=falloff, stretch=stretch, angle_radians=np.pi / 2
        )

    # The contours of a smooth, elongated field form the arches of flat-sawn timber.
    ring_phase = 2 * np.pi * np.arange(shape[1]) * 44 / shape[1] + 13 * create_grain(190, 7, 3.6)
    rings = (0.5 + 0.5 * np.sin(ring_phase)) ** 3
    figure = 0.2 * rings + 0.65 * smooth_step(create_grain(44, 36, 1.3), -2.2, 2.6)
    figure = displace_field(figure, 1.5 * create_grain(120, 3, 3), np.zeros(shape))
    pixels = blend_color(fill_pixels(shape, colors[0]), colors[1], figure)
    pores = smooth_step(create_grain(2.5, 14, 1.6), 0.6, 2.4)
    return add_lightness(pixels, 2 - 13 * pores)
