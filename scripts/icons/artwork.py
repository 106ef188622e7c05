"""The icon: a brass faucet over a vessel sink on a terrazzo top, against the accent green."""

from collections.abc import Sequence

import numpy as np
from numpy.random import default_rng
from PIL import Image

from ..samples.chips import ChipLayer, draw_chips
from ..samples.raster import (
    Field,
    Pixels,
    add_lightness,
    convert_to_image,
    fill_pixels,
    parse_color,
    smooth_step,
)

SIZE_PX = 1024
Y, X = np.indices((SIZE_PX, SIZE_PX), dtype=np.float64)

CENTER_X = SIZE_PX / 2
BOWL_RIM_Y = 486
BOWL_RADIUS = 250
SLAB_TOP_Y = 690
SLAB_BOTTOM_Y = 806
PIPE_RADIUS = 21
ARCH_RADIUS = 84
ARCH_Y = 292
# android/app/src/main/res/drawable/ic_launcher_background.xml has the same gradient.
BACKGROUND_COLORS = ["#2c6e5d", "#143a31"]


def create_gradient(position: Field, colors: Sequence[str]) -> Pixels:
    """Spread `colors` evenly over `position` from 0 to 1."""
    stops = np.linspace(0, 1, len(colors))
    channels = np.array([parse_color(color) for color in colors]).T
    return np.dstack([np.interp(position, stops, channel) for channel in channels])


def create_layer(pixels: Pixels, distance: Field) -> Image.Image:
    """Return `pixels`, opaque where the signed `distance` to a shape's outline is negative."""
    return convert_to_image(np.dstack([pixels, 255 * np.clip(0.5 - distance, 0, 1)]))


def calculate_ellipse_distance(center_y: float, radius_x: float, radius_y: float) -> Field:
    x, y = (X - CENTER_X) / radius_x, (Y - center_y) / radius_y
    level = np.hypot(x, y) + 1e-9
    slope = np.hypot(x / radius_x, y / radius_y) / level + 1e-9
    distance: Field = (level - 1) / slope
    return distance


def calculate_box_distance(top: float, bottom: float, half_width: float, radius: float) -> Field:
    x = abs(X - CENTER_X) - half_width + radius
    y = abs(Y - (top + bottom) / 2) - (bottom - top) / 2 + radius
    distance: Field = (
        np.hypot(np.maximum(x, 0), np.maximum(y, 0)) + np.minimum(np.maximum(x, y), 0) - radius
    )
    return distance


def calculate_bowl_distance() -> Field:
    body = calculate_ellipse_distance(BOWL_RIM_Y, BOWL_RADIUS, 218)
    lower_half = np.maximum(body, np.maximum(BOWL_RIM_Y - 1 - Y, Y - SLAB_TOP_Y))
    return np.minimum(lower_half, calculate_ellipse_distance(BOWL_RIM_Y, BOWL_RADIUS, 46))


def calculate_opening_distance() -> Field:
    return calculate_ellipse_distance(BOWL_RIM_Y, BOWL_RADIUS - 17, 33)


def calculate_slab_distance() -> Field:
    return calculate_box_distance(SLAB_TOP_Y, SLAB_BOTTOM_Y, 356, 30)


def calculate_faucet_geometry() -> tuple[Field, Field]:
    """Return the signed distance to the faucet, and the light at each point, from -1 to 1."""
    x, y = X - CENTER_X, np.minimum(Y - ARCH_Y, 0)
    radius = np.hypot(x, y) + 1e-9
    offset = radius - ARCH_RADIUS
    end_y = np.where(x < 0, BOWL_RIM_Y, ARCH_Y + 62)
    light = -(offset / PIPE_RADIUS) * (0.8 * x + 0.6 * y) / radius
    return np.maximum(abs(offset) - PIPE_RADIUS, Y - end_y), light


def draw_faucet() -> Image.Image:
    distance, light = calculate_faucet_geometry()
    brass = create_gradient(
        (light + 1) / 2, ["#96692a", "#c39545", "#e0b968", "#f8e3a8", "#dcb261"]
    )
    return create_layer(brass, distance)


def draw_slab() -> Image.Image:
    stone = draw_chips(
        default_rng(4),
        fill_pixels((SIZE_PX, SIZE_PX), "#efe4d2"),
        ["#c9764a", "#7fa592", "#d8b98c", "#ffffff", "#6f5a4b"],
        [ChipLayer(230, 19, 34, 1), ChipLayer(900, 6, 14, 1)],
    )
    highlight = 18 * smooth_step(-Y, -SLAB_TOP_Y - 16, -SLAB_TOP_Y)
    underside = 26 * smooth_step(Y, SLAB_BOTTOM_Y - 40, SLAB_BOTTOM_Y + 6)
    contact_shadow = 70 * np.exp(-(((X - CENTER_X - 10) / 130) ** 2) - ((Y - SLAB_TOP_Y) / 13) ** 2)
    return create_layer(
        add_lightness(stone, highlight - underside - contact_shadow), calculate_slab_distance()
    )


def draw_bowl() -> Image.Image:
    distance_from_highlight = np.hypot((X - 420) / 400, (Y - BOWL_RIM_Y) / 250)
    body = create_gradient(distance_from_highlight, ["#ffffff", "#fcfaf6", "#ece7dd", "#c4c0b3"])
    bowl = create_layer(body, calculate_bowl_distance())
    rim = calculate_ellipse_distance(BOWL_RIM_Y, BOWL_RADIUS, 46)
    bowl.alpha_composite(create_layer(fill_pixels((SIZE_PX, SIZE_PX), "#ffffff"), rim))
    interior = create_gradient((X - 270) / 480, ["#b4b4a8", "#d9d6cc", "#efece4"])
    bowl.alpha_composite(create_layer(interior, calculate_opening_distance()))
    return bowl


def draw_foreground() -> Image.Image:
    foreground = draw_faucet()
    foreground.alpha_composite(draw_slab())
    foreground.alpha_composite(draw_bowl())
    return foreground


def draw_silhouette() -> Image.Image:
    """Return the foreground in white, with gaps that keep its parts distinct."""
    gap_px = 14
    bowl = calculate_bowl_distance()
    faucet = np.maximum(calculate_faucet_geometry()[0], gap_px - bowl)
    slab = calculate_slab_distance()
    open_bowl = np.maximum(bowl, np.maximum(-calculate_opening_distance(), gap_px - slab))
    return create_layer(
        fill_pixels((SIZE_PX, SIZE_PX), "#ffffff"), np.minimum.reduce([faucet, open_bowl, slab])
    )


def draw_icon(corner_radius_px: float = 0) -> Image.Image:
    outline = calculate_box_distance(-1, SIZE_PX, CENTER_X + 1, corner_radius_px)
    background = create_gradient(Y / SIZE_PX, BACKGROUND_COLORS)
    slab_shadow = 1 - smooth_step(calculate_box_distance(730, 826, 340, 40), -30, 60)
    icon = create_layer(background * (1 - 0.4 * slab_shadow[..., None]), outline)
    icon.alpha_composite(draw_foreground())
    return icon
