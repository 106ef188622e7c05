"""Float images: colour arithmetic and JPEG output."""

from io import BytesIO
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageColor

# One value a pixel, with shape (height, width).
Field = NDArray[np.float64]
# Three channels from 0 to 255, with shape (height, width, 3).
Pixels = NDArray[np.float64]
# (height, width) in pixels.
Shape = tuple[int, int]

JPEG_QUALITIES = range(92, 39, -4)


def parse_color(color_hex: str) -> NDArray[np.float64]:
    return np.array(ImageColor.getrgb(color_hex), dtype=np.float64)


def fill_pixels(shape: Shape, color_hex: str) -> Pixels:
    return np.tile(parse_color(color_hex), (*shape, 1))


def blend_color(pixels: Pixels, color_hex: str, opacity: Field) -> Pixels:
    return pixels + (parse_color(color_hex) - pixels) * np.clip(opacity, 0, 1)[..., None]


def add_lightness(pixels: Pixels, lightness: Field) -> Pixels:
    return pixels + lightness[..., None]


def smooth_step(field: Field, lower: float, upper: float) -> Field:
    """Map `field` smoothly from 0 at `lower` to 1 at `upper`."""
    fraction = np.clip((field - lower) / (upper - lower), 0, 1)
    return fraction * fraction * (3 - 2 * fraction)


def convert_to_image(pixels: Pixels) -> Image.Image:
    return Image.fromarray(np.clip(pixels, 0, 255).round().astype(np.uint8))


def write_jpeg(pixels: Pixels, output_path: Path, max_size_bytes: int) -> None:
    """Write `pixels` at the highest quality that fits in `max_size_bytes`."""
    image = convert_to_image(pixels)
    for quality in JPEG_QUALITIES:
        buffer = BytesIO()
        image.save(buffer, "JPEG", quality=quality, optimize=True)
        if buffer.tell() <= max_size_bytes:
            output_path.write_bytes(buffer.getvalue())
            return
    raise ValueError(f"{output_path.name} exceeds max_size_bytes={max_size_bytes} at every quality")
