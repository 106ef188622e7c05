"""Branching mineral veins, accumulated as density fields."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from .noise import create_noise_curve
from .raster import Field, Shape

STEP_PX = 0.5


@dataclass(frozen=True)
class Vein:
    x: Field
    y: Field
    # From 0 at both tips to about 1.
    strength: Field


def trace_vein(
    rng: Generator,
    start: tuple[float, float],
    angle_radians: float,
    length_px: float,
    strength: float,
) -> Vein:
    """Walk from `start` along `angle_radians`, with wide bends and small fractures."""
    step_count = int(length_px / STEP_PX)
    headings = (
        angle_radians
        + 0.2 * create_noise_curve(rng, step_count, 700, 1.5)
        + 0.42 * create_noise_curve(rng, step_count, 45, 1.1)
    )
    progress = np.linspace(0, 1, step_count)
    taper = np.minimum(progress * 12, 1) * np.minimum((1 - progress) * 3, 1)
    swelling = np.exp(0.5 * create_noise_curve(rng, step_count, 420, 1.4))
    return Vein(
        x=start[0] + np.cumsum(np.cos(headings)) * STEP_PX,
        y=start[1] + np.cumsum(np.sin(headings)) * STEP_PX,
        strength=strength * taper * swelling,
    )


def trace_hairlines(rng: Generator, shape: Shape, count: int, angle_radians: float) -> list[Vein]:
    return [
        trace_vein(
            rng,
            (x * shape[1], y * shape[0]),
            rng.normal(angle_radians, 0.5),
            rng.uniform(120, 340),
            rng.uniform(0.4, 1.1),
        )
        for x, y in rng.random((count, 2))
    ]


def trace_trunks(rng: Generator, shape: Shape, count: int, slope_sign: int) -> list[Vein]:
    """Return evenly spaced diagonal veins that end where they start once the slab is tiled."""
    height, width = shape
    step_count = int(np.hypot(width, height) * 1.5 / STEP_PX)
    progress = np.arange(step_count) / step_count
    offset = rng.random()

    def create_deviation() -> Field:
        bends = create_noise_curve(rng, step_count, 1500, 2.2)
        return 19 * bends + 5 * create_noise_curve(rng, step_count, 330, 1.45)

    return [
        Vein(
            x=progress * width + create_deviation(),
            y=(slope_sign * progress + offset + index / count) * height + create_deviation(),
            strength=0.62
            * 0.8**index
            * np.exp(0.5 * create_noise_curve(rng, step_count, 700, 1.4)),
        )
        for index in range(count)
    ]


def calculate_fracture_distance(rng: Generator, shape: Shape, fragment_count: int) -> Field:
    """Return roughly each pixel's distance to the border of its fragment, a Voronoi cell."""
    height, width = shape
    nearest: Field = np.full(shape, np.inf)
    second_nearest = nearest
    for x, y in rng.random((fragment_count, 2)):
        offset_x = (np.arange(width) - x * width) % width - width / 2
        offset_y = (np.arange(height) - y * height) % height - height / 2
        distance = np.sqrt(0.4 * offset_x[None, :] ** 2 + offset_y[:, None] ** 2)
        second_nearest = np.minimum(second_nearest, np.maximum(nearest, distance))
        nearest = np.minimum(nearest, distance)
    return second_nearest - nearest


def trace_branches(rng: Generator, parents: list[Vein], count_per_parent: int) -> list[Vein]:
    branches = []
    for parent in parents:
        heading = np.arctan2(parent.y[-1] - parent.y[0], parent.x[-1] - parent.x[0])
        for index in rng.integers(0, len(parent.x), count_per_parent):
            branches.append(
                trace_vein(
                    rng,
                    (parent.x[index], parent.y[index]),
                    heading + rng.choice([-1, 1]) * rng.uniform(0.2, 0.8) + np.pi * rng.integers(2),
                    rng.uniform(140, 520),
                    min(parent.strength[index], 1) * rng.uniform(0.5, 0.95),
                )
            )
    return branches


def accumulate_density(shape: Shape, veins: list[Vein], exponent: float = 1) -> Field:
    """Sum each vein's strength, raised to `exponent`, into the pixels that it crosses."""
    density = np.zeros(shape)
    for vein in veins:
        positions = (vein.y.round().astype(int) % shape[0], vein.x.round().astype(int) % shape[1])
        np.add.at(density, positions, STEP_PX * vein.strength**exponent)
    return density
