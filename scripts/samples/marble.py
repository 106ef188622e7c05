"""Veined stone. `colors` is the ground, cloud, vein and accent colour."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from .noise import blur_field, create_noise, displace_field
from .raster import Field, Pixels, Shape, add_lightness, blend_color, fill_pixels, smooth_step
from .veins import (
    accumulate_density,
    calculate_fracture_distance,
    trace_branches,
    trace_hairlines,
    trace_trunks,
)

SLAB_SHAPE = (512, 1024)


@dataclass(frozen=True)
class MarbleStyle:
    trunk_count: int
    branch_count: int
    hairline_count: int
    vein_width_px: float
    vein_opacity: float
    cloud_opacity: float


BOLD_STYLE = MarbleStyle(2, 7, 26, 4.2, 0.9, 0.35)
FINE_STYLE = MarbleStyle(3, 6, 46, 2.2, 0.95, 0.6)
SOFT_STYLE = MarbleStyle(5, 9, 110, 5, 0.5, 0.85)


def create_ground(
    rng: Generator, shape: Shape, colors: Sequence[str], cloud_opacity: float, angle_radians: float
) -> Pixels:
    clouds = create_noise(rng, shape, 170, falloff=1.35, stretch=2, angle_radians=angle_radians)
    opacity = cloud_opacity * smooth_step(roughen_field(rng, clouds, 5), -1.2, 2.6)
    pixels = blend_color(fill_pixels(shape, colors[0]), colors[1], opacity)
    return add_lightness(pixels, 0.9 * create_noise(rng, shape, 5))


def roughen_field(rng: Generator, field: Field, amplitude_px: float) -> Field:
    shape = (field.shape[0], field.shape[1])
    return displace_field(
        field,
        amplitude_px * create_noise(rng, shape, 70, falloff=1.9),
        amplitude_px * create_noise(rng, shape, 70, falloff=1.9),
    )


def render_marble(
    rng: Generator, colors: Sequence[str], style: MarbleStyle, shape: Shape = SLAB_SHAPE
) -> Pixels:
    _, cloud_color, vein_color, accent_color = colors
    slope_sign = int(rng.choice([-1, -1, 1]))
    angle_radians = slope_sign * np.arctan2(*shape)
    trunks = trace_trunks(rng, shape, style.trunk_count, slope_sign)
    veins = trunks + trace_branches(rng, trunks, style.branch_count)
    density = accumulate_density(shape, veins)
    mottle = create_noise(rng, shape, 26, falloff=1.3)
    pixels = create_ground(rng, shape, colors, style.cloud_opacity, angle_radians)

    # Minerals bleed from a vein into the stone around it.
    halo = roughen_field(rng, blur_field(density, 13), 6) * 26 * (1 + 0.35 * mottle)
    pixels = blend_color(pixels, cloud_color, 0.75 * np.tanh(halo))

    hairlines = trace_hairlines(rng, shape, style.hairline_count, angle_radians)
    hairline_density = blur_field(accumulate_density(shape, hairlines), 0.65)
    pixels = blend_color(
        pixels, vein_color, 0.22 * np.tanh(hairline_density * (1.2 + 0.6 * mottle))
    )

    # Squaring the strength leaves a body only where a vein swells, and a thread elsewhere.
    width_px = style.vein_width_px
    body = blur_field(accumulate_density(shape, veins, 2), width_px) * 2.5 * width_px
    body = roughen_field(rng, body, 0.5 * width_px) * (1 + 0.13 * mottle)
    body_mask = smooth_step(body, 0.3, 0.55)
    body_rim = 4 * body_mask * (1 - body_mask)
    crystals = create_noise(rng, shape, 60, falloff=1.3)
    body_opacity = np.tanh(body) * (0.36 + 0.14 * crystals) + 0.16 * body_mask + 0.12 * body_rim
    pixels = blend_color(pixels, vein_color, style.vein_opacity * body_opacity)

    accent = roughen_field(rng, blur_field(density, 1.1), 1.5 + 0.5 * width_px) * 2.2
    accent_patches = smooth_step(create_noise(rng, shape, 260, falloff=2), -0.8, 0.9)
    pixels = blend_color(pixels, accent_color, 0.75 * np.tanh(accent) * accent_patches)

    thread = np.tanh(blur_field(density, 0.7) * (1.5 + 0.55 * mottle))
    return blend_color(pixels, vein_color, 0.8 * style.vein_opacity * thread)


def render_breccia(rng: Generator, colors: Sequence[str]) -> Pixels:
    """Return broken fragments that a web of veins has cemented together."""
    _, cloud_color, vein_color, accent_color = colors
    shape = SLAB_SHAPE
    pixels = create_ground(rng, shape, colors, 0.85, -0.4)
    # Shifting each column by one slab height across the width tilts the web and keeps it seamless.
    shear = np.indices(shape)[1] * shape[0] / shape[1]
    for fragment_count, width_px, color, opacity in (
        (150, 1.1, vein_color, 0.3),
        (60, 1.7, accent_color, 0.6),
        (28, 3, vein_color, 0.85),
    ):
        distance = calculate_fracture_distance(rng, shape, fragment_count)
        bends = 14 * create_noise(rng, shape, 260, falloff=2.3)
        distance = roughen_field(rng, displace_field(distance, bends, shear + bends), 2.8)
        swelling = create_noise(rng, shape, 200, falloff=1.7)
        visibility = opacity * smooth_step(swelling, -2.2, 0.4)
        halo = np.exp(-distance / (5 * width_px))
        pixels = blend_color(pixels, cloud_color, 0.8 * visibility * halo)
        vein = np.exp(-((distance / (width_px * np.exp(0.8 * np.tanh(swelling) - 0.2))) ** 2))
        mottle = 0.8 + 0.2 * create_noise(rng, shape, 20, falloff=1.3)
        pixels = blend_color(pixels, color, visibility * vein * mottle)
    return pixels


def render_strata(
    rng: Generator, colors: Sequence[str], shape: Shape = SLAB_SHAPE, fold_px: float = 20
) -> Pixels:
    """Return folded sedimentary bands, as in onyx or, with a small `fold_px`, travertine."""
    ground_color, cloud_color, vein_color, accent_color = colors
    angle = -0.014 * fold_px
    fold = fold_px * create_noise(rng, shape, 520, falloff=2.7) + create_noise(rng, shape, 30)

    def create_bands(thickness_px: float, falloff: float) -> Field:
        bands = create_noise(
            rng, shape, thickness_px, falloff=falloff, stretch=9, angle_radians=angle
        )
        return displace_field(bands, np.zeros(shape), fold)

    pixels = fill_pixels(shape, ground_color)
    pixels = blend_color(pixels, cloud_color, smooth_step(create_bands(230, 1.45), -1.3, 1.8))
    pixels = blend_color(pixels, accent_color, 0.6 * smooth_step(create_bands(120, 1.45), 0.4, 2.2))
    pixels = blend_color(pixels, vein_color, 0.6 * smooth_step(create_bands(50, 1.4), 0.8, 2.6))
    # Crystalline mottling tells stone from wood grain.
    return add_lightness(pixels, 2.6 * create_noise(rng, shape, 24, falloff=1.1))
