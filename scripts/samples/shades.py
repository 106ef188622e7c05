"""The sample shades: reads their recipes and writes their images and shades.csv."""

import csv
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial
from pathlib import Path

from numpy.random import Generator, default_rng

from . import marble, particulate
from .raster import Pixels, write_jpeg

RECIPES_PATH = Path(__file__).with_name("shade_recipes.csv")
# The hundreds digit of an article number gives the group.
GROUPS = {1: "White", 2: "Sand", 3: "Granite", 4: "Veined", 5: "Terrazzo", 6: "Colour"}


@dataclass(frozen=True)
class Pattern:
    render: Callable[[Generator, Sequence[str]], Pixels]
    texture_width_mm: int
    max_size_bytes: int


PATTERNS = {
    "solid": Pattern(particulate.render_solid, 400, 12_000),
    "cloud": Pattern(particulate.render_cloud, 520, 30_000),
    "fleck": Pattern(particulate.render_fleck, 340, 30_000),
    "sand": Pattern(particulate.render_sand, 320, 52_000),
    "grit": Pattern(particulate.render_grit, 340, 52_000),
    "granite": Pattern(particulate.render_granite, 380, 62_000),
    "fine-terrazzo": Pattern(particulate.render_fine_terrazzo, 460, 88_000),
    "terrazzo": Pattern(particulate.render_terrazzo, 520, 88_000),
    "bold-terrazzo": Pattern(particulate.render_bold_terrazzo, 520, 80_000),
    "bold-marble": Pattern(partial(marble.render_marble, style=marble.BOLD_STYLE), 1700, 70_000),
    "fine-marble": Pattern(partial(marble.render_marble, style=marble.FINE_STYLE), 1700, 70_000),
    "soft-marble": Pattern(partial(marble.render_marble, style=marble.SOFT_STYLE), 1700, 70_000),
    "web-marble": Pattern(marble.render_breccia, 1700, 80_000),
    "strata": Pattern(marble.render_strata, 1700, 60_000),
}


@dataclass(frozen=True)
class ShadeRecipe:
    number: int
    name: str
    price_per_m2: int
    pattern: Pattern
    colors: list[str]

    @property
    def image_path(self) -> str:
        return f"images/ac-{self.number}.jpg"


def read_shade_recipes() -> list[ShadeRecipe]:
    with RECIPES_PATH.open(encoding="utf-8", newline="") as file:
        return [
            ShadeRecipe(
                number=int(row["number"]),
                name=row["name"],
                price_per_m2=int(row["price"]),
                pattern=PATTERNS[row["pattern"]],
                colors=[f"#{color}" for color in row["colors"].split()],
            )
            for row in csv.DictReader(file)
        ]


def write_shade_image(recipe: ShadeRecipe, collection_directory: Path) -> None:
    pixels = recipe.pattern.render(default_rng(recipe.number), recipe.colors)
    write_jpeg(pixels, collection_directory / recipe.image_path, recipe.pattern.max_size_bytes)


def write_shade_table(recipes: Sequence[ShadeRecipe], collection_directory: Path) -> None:
    with (collection_directory / "shades.csv").open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(
            ["id", "articleCode", "name", "group", "basePricePerM2", "image", "textureWidthMm"]
        )
        writer.writerows(
            [
                f"s{recipe.number}",
                f"AC-{recipe.number}",
                recipe.name,
                GROUPS[recipe.number // 100],
                recipe.price_per_m2,
                recipe.image_path,
                recipe.pattern.texture_width_mm,
            ]
            for recipe in recipes
        )
