"""Noise and filters. Each is periodic in both axes, so the textures tile without a seam."""

import numpy as np
from numpy.random import Generator

from .raster import Field, Shape


def calculate_frequencies(shape: Shape, stretch: float = 1, angle_radians: float = 0) -> Field:
    """Return each FFT bin's cycles per pixel, scaled by `stretch` along `angle_radians`."""
    vertical = np.fft.fftfreq(shape[0])[:, None]
    horizontal = np.fft.rfftfreq(shape[1])[None, :]
    along = horizontal * np.cos(angle_radians) + vertical * np.sin(angle_radians)
    across = vertical * np.cos(angle_radians) - horizontal * np.sin(angle_radians)
    frequencies: Field = np.hypot(along * stretch, across)
    return frequencies


def apply_filter(field: Field, response: Field) -> Field:
    return np.fft.irfft2(np.fft.rfft2(field) * response, s=field.shape)


def blur_field(field: Field, sigma_px: float) -> Field:
    frequencies = calculate_frequencies((field.shape[0], field.shape[1]))
    return apply_filter(field, np.exp(-2 * (np.pi * sigma_px * frequencies) ** 2))


def create_noise(
    rng: Generator,
    shape: Shape,
    feature_size_px: float,
    *,
    falloff: float = 1.6,
    stretch: float = 1,
    angle_radians: float = 0,
) -> Field:
    """Return fractal noise with mean 0 and deviation 1. A higher `falloff` is smoother."""
    frequencies = calculate_frequencies(shape, stretch, angle_radians)
    response = (1 + (frequencies * feature_size_px) ** 2) ** (-falloff / 2)
    noise = apply_filter(rng.standard_normal(shape), response)
    normalized: Field = (noise - noise.mean()) / noise.std()
    return normalized


def create_noise_curve(
    rng: Generator, sample_count: int, feature_length: float, falloff: float = 1.6
) -> Field:
    """Return one-dimensional noise with `sample_count` values."""
    return create_noise(rng, (1, sample_count), feature_length, falloff=falloff).ravel()


def displace_field(field: Field, offset_x: Field, offset_y: Field) -> Field:
    """Sample `field` bilinearly at each pixel's position plus its offset."""
    height, width = field.shape
    y = np.arange(height)[:, None] + offset_y
    x = np.arange(width)[None, :] + offset_x
    top, left = np.floor(y).astype(int), np.floor(x).astype(int)

    def sample_row(row_offset: int) -> Field:
        rows = (top + row_offset) % height
        start, end = field[rows, left % width], field[rows, (left + 1) % width]
        row: Field = start + (end - start) * (x - left)
        return row

    upper = sample_row(0)
    displaced: Field = upper + (sample_row(1) - upper) * (y - top)
    return displaced
