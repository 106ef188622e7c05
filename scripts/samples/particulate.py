"""Stone patterns without a direction. `colors` is the matrix colour, then the particle colours."""

from collections.abc import Sequence

from numpy.random import Generator

from .chips import ChipLayer, draw_chips
from .noise import create_noise
from .raster import Pixels, add_lightness, blend_color, fill_pixels, smooth_step


def create_matrix(rng: Generator, size_px: int, color_hex: str, grain: float) -> Pixels:
    shape = (size_px, size_px)
    lightness = 0.5 * create_noise(rng, shape, 60) + grain * create_noise(rng, shape, 3)
    return add_lightness(fill_pixels(shape, color_hex), lightness)


def render_solid(rng: Generator, colors: Sequence[str]) -> Pixels:
    return create_matrix(rng, 256, colors[0], 1.1)


def render_cloud(rng: Generator, colors: Sequence[str], size_px: int = 384) -> Pixels:
    """Return a softly mottled surface, like cast concrete."""
    pixels = create_matrix(rng, size_px, colors[0], 1.4)
    for color in colors[1:]:
        cloud = create_noise(rng, (size_px, size_px), size_px / 4, falloff=1.4)
        pixels = blend_color(pixels, color, 0.7 * smooth_step(cloud, -1.4, 2.6))
    return pixels


def render_fleck(rng: Generator, colors: Sequence[str]) -> Pixels:
    layers = [ChipLayer(1500, 0.5, 1.5, 0.25, True), ChipLayer(220, 1.5, 3.1, 0.45)]
    return draw_chips(rng, create_matrix(rng, 384, colors[0], 1.2), colors[1:], layers)


def render_sand(rng: Generator, colors: Sequence[str]) -> Pixels:
    layers = [ChipLayer(9000, 0.6, 1.7, 0.3, True), ChipLayer(800, 1.5, 2.6, 0.6, True)]
    return draw_chips(rng, create_matrix(rng, 384, colors[0], 2.5), colors[1:], layers)


def render_grit(rng: Generator, colors: Sequence[str]) -> Pixels:
    layers = [ChipLayer(1300, 2, 5.6, 0.35), ChipLayer(5000, 0.5, 1.6, 0.3, True)]
    return draw_chips(rng, create_matrix(rng, 384, colors[0], 2.5), colors[1:], layers)


def render_granite(rng: Generator, colors: Sequence[str]) -> Pixels:
    """Return interlocking mineral grains; each later colour is sparser and finer."""
    shape = (416, 416)
    pixels = draw_chips(
        rng,
        create_matrix(rng, shape[0], colors[0], 4),
        colors[:3],
        [ChipLayer(4200, 1.4, 6, 0.2, True)],
    )
    grain_size_px = rng.uniform(13, 24)
    for index, color in enumerate(colors[1:]):
        grains = create_noise(rng, shape, grain_size_px * 0.85**index, falloff=2.1)
        threshold = 0.75 + 0.22 * index
        pixels = blend_color(pixels, color, 0.9 * smooth_step(grains, threshold, threshold + 0.45))
    return add_lightness(pixels, 3 * create_noise(rng, shape, 3))


def render_chip_mix(rng: Generator, colors: Sequence[str], layers: Sequence[ChipLayer]) -> Pixels:
    size_px = 576
    fines = ChipLayer(3200, 0.5, 1.4, 0.2, True)
    pixels = draw_chips(
        rng, create_matrix(rng, size_px, colors[0], 1.5), colors[1:], [fines, *layers]
    )
    # Marble chips are mottled, unlike the matrix around them.
    chip_mask = smooth_step(abs(pixels - fill_pixels((1, 1), colors[0])).max(axis=2), 8, 30)
    return add_lightness(pixels, 5.5 * chip_mask * create_noise(rng, (size_px, size_px), 18))


def render_terrazzo(rng: Generator, colors: Sequence[str]) -> Pixels:
    layers = [ChipLayer(130, 10, 19), ChipLayer(650, 4, 10), ChipLayer(1500, 1.6, 4, 0.5)]
    return render_chip_mix(rng, colors, layers)


def render_fine_terrazzo(rng: Generator, colors: Sequence[str]) -> Pixels:
    return render_chip_mix(rng, colors, [ChipLayer(700, 5, 10), ChipLayer(2400, 1.8, 5, 0.5)])


def render_bold_terrazzo(rng: Generator, colors: Sequence[str]) -> Pixels:
    layers = [ChipLayer(36, 24, 48), ChipLayer(130, 8, 22), ChipLayer(700, 1.8, 7, 0.5)]
    return render_chip_mix(rng, colors, layers)
