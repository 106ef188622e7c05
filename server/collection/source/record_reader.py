"""The rules of a shade, a sink model and an edge profile, applied to one row."""

import re
from dataclasses import dataclass

from collection.records import EDGE_SHAPES, SINK_MOUNTS, SINK_SHAPES, Record
from collection.source.cells import CellValue, parse_choice, parse_text
from collection.source.images import ImageDirectory
from collection.source.lengths import parse_length_mm
from collection.source.prices import parse_price
from collection.source.table import Row

DEFAULT_GROUP = "Solid surface"
DEFAULT_TEXTURE_WIDTH_MM = 600

# The ranges catch a length typed in another unit, such as 50 for a sink 50 cm wide.
LENGTH_RANGES_MM = {
    "textureWidthMm": (10, 5000),
    "widthMm": (100, 3000),
    "depthMm": (100, 1000),
    "heightMm": (20, 1000),
    "cutoutWidthMm": (100, 3000),
    "cutoutDepthMm": (100, 1000),
    "cutoutRadiusMm": (0, 500),
    "radiusMm": (0, 40),
}
CUTOUT_COLUMNS = ("cutoutWidthMm", "cutoutDepthMm", "cutoutRadiusMm")

MOUNTS_BY_KEYWORD = {mount: mount for mount in SINK_MOUNTS} | {"undermount": "under"}
SINK_SHAPES_BY_KEYWORD = {shape: shape for shape in SINK_SHAPES} | {
    "rectangular": "rectangle",
    "square": "rectangle",
    "round": "oval",
    "ellipse": "oval",
}
EDGE_SHAPES_BY_KEYWORD = {shape: shape for shape in EDGE_SHAPES} | {
    "rounded": "round",
    "chamfer": "bevel",
}


@dataclass(frozen=True)
class RecordReader:
    """Each method returns a record that is valid only if row.errors is empty afterwards."""

    currency: str
    images: ImageDirectory

    def read_shade(self, row: Row) -> Record:
        article_code = row.read_value("articleCode", parse_text)
        shade: Record = {
            **read_common_fields(row, default_id=article_code),
            "articleCode": article_code,
            "group": read_text_or_default(row, "group", DEFAULT_GROUP),
            "basePricePerM2": self.read_price(row, "basePricePerM2"),
        }
        image = row.read_value("image", self.images.load_image)
        width_mm = read_length(row, "textureWidthMm", is_required=False) or DEFAULT_TEXTURE_WIDTH_MM
        if image:
            shade["swatchUrl"] = image.file.url
            shade["colorHex"] = image.mean_color_hex
            shade["textureWidthMm"] = width_mm
            shade["textureHeightMm"] = max(1, round(width_mm * image.height_to_width_ratio))
        return shade

    def read_sink(self, row: Row) -> Record:
        common_fields = read_common_fields(row)
        mounts = row.read_value("mounts", parse_mounts)
        shape = row.read_value("shape", lambda value: parse_choice(value, SINK_SHAPES_BY_KEYWORD))
        body = {name: read_length(row, name) for name in ("widthMm", "depthMm", "heightMm")}
        cutout = dict.fromkeys(CUTOUT_COLUMNS, 0)
        if mounts == ["vessel"]:
            check_no_cutout(row)
        elif mounts:
            cutout = read_cutout(row, shape, body["widthMm"], body["depthMm"])
        return {
            **common_fields,
            "mounts": mounts,
            "shape": shape,
            **body,
            **cutout,
            "price": self.read_price(row, "price"),
            "imageUrl": self.read_image_url(row),
        }

    def read_edge(self, row: Row) -> Record:
        common_fields = read_common_fields(row)
        shape = row.read_value("shape", lambda value: parse_choice(value, EDGE_SHAPES_BY_KEYWORD))
        has_radius = shape not in (None, "square", "bullnose")
        return {
            **common_fields,
            "shape": shape,
            "radiusMm": read_length(row, "radiusMm", is_required=has_radius) or 0,
            "pricePerM": self.read_price(row, "pricePerM"),
            "imageUrl": self.read_image_url(row),
        }

    def read_price(self, row: Row, column_name: str) -> int | float | None:
        return row.read_value(column_name, lambda value: parse_price(value, self.currency))

    def read_image_url(self, row: Row) -> str | None:
        image = row.read_value("image", self.images.load_image, is_required=False)
        return image.file.url if image else None


def read_common_fields(row: Row, default_id: str | None = None) -> Record:
    return {
        "id": read_text_or_default(row, "id", default_id),
        "name": row.read_value("name", parse_text),
        "active": True,
    }


def read_text_or_default(row: Row, column_name: str, default: str | None) -> str | None:
    """The default replaces an absent column only: an empty cell may be part of a merged range."""
    return row.read_value(column_name, parse_text) if row.has_column(column_name) else default


def read_length(row: Row, column_name: str, *, is_required: bool = True) -> int | None:
    return row.read_value(
        column_name,
        lambda value: parse_length_mm(value, *LENGTH_RANGES_MM[column_name]),
        is_required=is_required,
    )


def parse_mounts(value: CellValue) -> list[str]:
    text = parse_text(value).casefold()
    if text == "both":
        return list(SINK_MOUNTS)
    mounts = {
        parse_choice(word.strip(), MOUNTS_BY_KEYWORD)
        for word in re.split(r"[+,;/|&]| and | or ", text)
    }
    return [mount for mount in SINK_MOUNTS if mount in mounts]


def check_no_cutout(row: Row) -> None:
    for column_name in CUTOUT_COLUMNS:
        if row.read_value(
            column_name, lambda value: parse_length_mm(value, 0, 3000), is_required=False
        ):
            row.add_error(
                column_name, 'a vessel has no cutout. Empty the cell, or add "under" to mounts.'
            )


def read_cutout(
    row: Row, shape: str | None, body_width_mm: int | None, body_depth_mm: int | None
) -> dict[str, int]:
    width_mm = read_length(row, "cutoutWidthMm") or 0
    depth_mm = read_length(row, "cutoutDepthMm") or 0
    radius_mm = read_length(row, "cutoutRadiusMm", is_required=shape == "rectangle") or 0
    if body_width_mm and width_mm > body_width_mm:
        row.add_error("cutoutWidthMm", f"{width_mm} exceeds widthMm, which is {body_width_mm}.")
    if body_depth_mm and depth_mm > body_depth_mm:
        row.add_error("cutoutDepthMm", f"{depth_mm} exceeds depthMm, which is {body_depth_mm}.")
    if 0 < min(width_mm, depth_mm) < radius_mm * 2:
        row.add_error("cutoutRadiusMm", f"{radius_mm} exceeds half of the cutout's shorter side.")
    return {"cutoutWidthMm": width_mm, "cutoutDepthMm": depth_mm, "cutoutRadiusMm": radius_mm}
