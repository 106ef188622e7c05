"""Run from the repository's root: server/.venv/bin/python -m scripts.samples"""

import sys
import tomllib
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

from .room import RENDERERS, write_room_texture
from .shades import read_shade_recipes, write_shade_image, write_shade_table

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
COLLECTION_DIRECTORY = ROOT_DIRECTORY / "collection"
ROOM_DIRECTORY = ROOT_DIRECTORY / "assets" / "room"


def check_collection_is_sample() -> None:
    settings_path = COLLECTION_DIRECTORY / "collection.toml"
    if not tomllib.loads(settings_path.read_text(encoding="utf-8-sig")).get("is_sample"):
        sys.exit(f"{settings_path} lacks is_sample = true, so its shades were not overwritten.")


def generate_samples() -> None:
    check_collection_is_sample()
    (COLLECTION_DIRECTORY / "images").mkdir(parents=True, exist_ok=True)
    ROOM_DIRECTORY.mkdir(parents=True, exist_ok=True)
    recipes = read_shade_recipes()
    with ProcessPoolExecutor() as executor:
        futures = [
            *(executor.submit(write_room_texture, name, ROOM_DIRECTORY) for name in RENDERERS),
            *(
                executor.submit(write_shade_image, recipe, COLLECTION_DIRECTORY)
                for recipe in recipes
            ),
        ]
        for future in futures:
            future.result()
    write_shade_table(recipes, COLLECTION_DIRECTORY)


if __name__ == "__main__":
    generate_samples()
