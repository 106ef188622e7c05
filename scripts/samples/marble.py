"""Veined stone. `colors` is the ground, cloud, vein and accent colour."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from .noise import blur_field, create_noise, displace_field
from .raster import Field, Pixels, Shape, add_lightness, blend_color, fill_pixels, smooth_step
from .veins import accumulate_density, trace_branches, trace_veins

SLAB_SHAPE = (512, 1024)


@dataclass(frozen=True)
class MarbleStyle:
    vein_count: int
    vein_length_px: float
    vein_width_px: float
    spread_radians: float
    hairline_count: int
    cloud_opacity: float
    vein_opacity: float


BOLD_STYLE = MarbleStyle(5, 950, 4.6, 0.16, 26, 0.35, 0.8)
FINE_STYLE = MarbleStyle(7, 800, 1.7, 0.25, 46, 0.6, 0.9)
SOFT_STYLE = MarbleStyle(30, 330, 2.8, 0.28, 70, 0.9, 0.42)
WEB_STYLE = MarbleStyle(24, 430, 2.1, 0.9, 90, 0.9, 0.75)


def create_clouds(rng: Generator, shape: Shape, angle_radians: float) -> Field:
    clouds = create_noise(rng, shape, 130, falloff=1.45, stretch=2, angle_radians=angle_radians)
    return displace_field(
        clouds,
        9 * create_noise(rng, shape, 130, falloff=2.2),
        9 * create_noise(rng, shape, 130, falloff=2.2),
    )


def render_marble(
    rng: Generator, colors: Sequence[str], style: MarbleStyle, shape: Shape = SLAB_SHAPE
) -> Pixels:
    ground_color, cloud_color, vein_color, accent_color = colors
    angle = rng.choice([-1, -1, 1]) * rng.uniform(0.45, 0.85)
    trunks = trace_veins(
        rng, shape, style.vein_count, style.vein_length_px, angle, style.spread_radians
    )
    veins = trunks + trace_branches(rng, trunks, 4)
    hairlines = trace_veins(
        rng, shape, style.hairline_count, 210, angle, 0.4 + style.spread_radians
    )
    density = accumulate_density(shape, veins)
    mottle = create_noise(rng, shape, 26, falloff=1.4)

    def roughen(field: Field, amplitude_px: float) -> Field:
        offset_x, offset_y = (amplitude_px * create_noise(rng, shape, 60, falloff=2) for _ in "xy")
        return displace_field(field, offset_x, offset_y)

    pixels = fill_pixels(shape, ground_color)
    clouds = smooth_step(create_clouds(rng, shape, angle), -1.2, 2.6)
    pixels = blend_color(pixels, cloud_color, style.cloud_opacity * clouds)

    # Minerals bleed from a vein into the stone around it.
    halo = roughen(blur_field(density, 11), 6) * 24 * (1 + 0.35 * mottle)
    pixels = blend_color(pixels, cloud_color, 0.75 * np.tanh(halo))

    hairline_density = blur_field(accumulate_density(shape, hairlines), 0.65)
    pixels = blend_color(pixels, vein_color, 0.3 * np.tanh(hairline_density * (1.3 + 0.5 * mottle)))

    # Squaring the strength leaves a body only where a vein swells, and a thread elsewhere.
    width = style.vein_width_px
    body = roughen(
        blur_field(accumulate_density(shape, veins, 2), width) * 2.5 * width, 0.45 * width
    )
    body_mask = smooth_step(body * (1 + 0.22 * mottle), 0.3, 0.75)
    body_opacity = (
        style.vein_opacity * body_mask * (0.56 + 0.15 * create_noise(rng, shape, 40, falloff=1.3))
    )
    pixels = blend_color(pixels, vein_color, body_opacity)

    accent = roughen(blur_field(density, 1.1), 1.5 + 0.6 * width) * 2.4
    accent_patches = smooth_step(create_noise(rng, shape, 260, falloff=2), -0.8, 0.9)
    pixels = blend_color(pixels, accent_color, 0.8 * np.tanh(accent) * accent_patches)

    thread = np.tanh(blur_field(density, 0.75) * (1.5 + 0.45 * mottle))
    pixels = blend_color(pixels, vein_color, 0.85 * style.vein_opacity * thread)
    return add_lightness(pixels, 0.9 * create_noise(rng, shape, 5))


def render_strata(
    rng: Generator, colors: Sequence[str], shape: Shape = SLAB_SHAPE, fold_px: float = 20
) -> Pixels:
    """Return folded sedimentary bands, as in onyx or, with a small `fold_px`, travertine."""
    ground_color, cloud_color, vein_color, accent_color = colors
    angle = -0.014 * fold_px
    fold = fold_px * create_noise(rng, shape, 520, falloff=2.7) + create_noise(rng, shape, 30)

    def create_bands(thickness_px: float, falloff: float) -> Field:
        bands = create_noise(
            rng, shape, thickness_px, falloff=falloff, stretch=14, angle_radians=angle
        )
        return displace_field(bands, np.zeros(shape), fold)

    pixels = fill_pixels(shape, ground_color)
    pixels = blend_color(pixels, cloud_color, smooth_step(create_bands(110, 1.5), -1.3, 1.6))
    pixels = blend_color(pixels, accent_color, 0.7 * smooth_step(create_bands(60, 1.5), 0.4, 2.2))
    pixels = blend_color(pixels, vein_color, 0.7 * smooth_step(create_bands(26, 1.5), 0.9, 2.4))
    return add_lightness(pixels, 1.3 * create_noise(rng, shape, 6))
