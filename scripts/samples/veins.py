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
        + 0.3 * create_noise_curve(rng, step_count, 700, 1.5)
        + 0.42 * create_noise_curve(rng, step_count, 70, 1.1)
    )
    progress = np.linspace(0, 1, step_count)
    taper = np.minimum(progress * 12, 1) * np.minimum((1 - progress) * 3, 1)
    swelling = np.exp(0.5 * create_noise_curve(rng, step_count, 420, 1.4))
    return Vein(
        x=start[0] + np.cumsum(np.cos(headings)) * STEP_PX,
        y=start[1] + np.cumsum(np.sin(headings)) * STEP_PX,
        strength=strength * taper * swelling,
    )


def trace_veins(
    rng: Generator,
    shape: Shape,
    count: int,
    length_px: float,
    angle_radians: float,
    spread_radians: float,
) -> list[Vein]:
    """Return `count` veins whose starts are spread evenly, so that no region is left bare."""
    # The R2 low-discrepancy sequence.
    starts = (rng.random(2) + np.arange(count)[:, None] * [0.7549, 0.5698]) % 1
    return [
        trace_vein(
            rng,
            (x * shape[1], y * shape[0]),
            rng.normal(angle_radians, spread_radians) + np.pi * rng.integers(2),
            length_px * rng.uniform(0.6, 1.3),
            rng.uniform(0.6, 1.1),
        )
        for x, y in starts
    ]


def trace_branches(rng: Generator, parents: list[Vein], count_per_parent: int) -> list[Vein]:
    branches = []
    for parent in parents:
        heading = np.arctan2(parent.y[-1] - parent.y[0], parent.x[-1] - parent.x[0])
        for index in rng.integers(0, len(parent.x), count_per_parent):
            branches.append(
                trace_vein(
                    rng,
                    (parent.x[index], parent.y[index]),
                    heading + rng.choice([-1, 1]) * rng.uniform(0.25, 1) + np.pi * rng.integers(2),
                    len(parent.x) * STEP_PX * rng.uniform(0.12, 0.42),
                    min(parent.strength[index], 1) * rng.uniform(0.35, 0.7),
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
