"""The columns of each table, and the headers that name them."""

from collections.abc import Sequence
from dataclasses import dataclass

from collection.records import RecordKind
from collection.source.cells import Cell, normalize_keyword


@dataclass(frozen=True)
class Column:
    name: str
    aliases: tuple[str, ...] = ()
    is_required: bool = True


IMAGE_ALIASES = ("image file", "image file name", "picture", "photo")
ACTIVE_COLUMN = Column("active", is_required=False)

COLUMNS: dict[RecordKind, tuple[Column, ...]] = {
    "shades": (
        Column("id", ("shade id",), is_required=False),
        Column("articleCode", ("article", "article number", "article no", "code", "sku")),
        Column("name", ("shade", "shade name")),
        Column("group", ("colour group", "color group", "category"), is_required=False),
        Column(
            "basePricePerM2",
            ("price", "base price", "price per m2", "price/m2", "base price/m2", "price per sqm"),
        ),
        Column("image", (*IMAGE_ALIASES, "swatch")),
        Column("textureWidthMm", ("texture width",), is_required=False),
        ACTIVE_COLUMN,
    ),
    "sinks": (
        Column("id", ("sink id",)),
        Column("name", ("model", "sink", "sink name")),
        Column("mounts", ("mount", "mounting", "mounting type")),
        Column("shape"),
        Column("widthMm", ("width",)),
        Column("depthMm", ("depth",)),
        Column("heightMm", ("height",)),
        Column("cutoutWidthMm", ("cutout width",), is_required=False),
        Column("cutoutDepthMm", ("cutout depth",), is_required=False),
        Column("cutoutRadiusMm", ("cutout radius", "corner radius"), is_required=False),
        Column("price", ("unit price",)),
        Column("image", IMAGE_ALIASES, is_required=False),
        ACTIVE_COLUMN,
    ),
    "edges": (
        Column("id", ("edge id",)),
        Column("name", ("edge", "edge name")),
        Column("shape"),
        Column("radiusMm", ("radius",)),
        Column("pricePerM", ("price", "price/m", "price per metre", "price per meter")),
        Column("image", IMAGE_ALIASES, is_required=False),
        ACTIVE_COLUMN,
    ),
}
PRICE_COLUMN_NAMES: dict[RecordKind, str] = {
    "shades": "basePricePerM2",
    "sinks": "price",
    "edges": "pricePerM",
}


class HeaderMatcher:
    """Matches headers ignoring case, spaces, punctuation and a trailing currency code."""

    def __init__(self, kind: RecordKind, currency: str) -> None:
        self.required_names = [column.name for column in COLUMNS[kind] if column.is_required]
        self.names_by_keyword = {
            normalize_keyword(header + suffix): column.name
            for column in COLUMNS[kind]
            for header in (column.name, *column.aliases)
            for suffix in ("", currency)
        }

    def get_column_name(self, header: Cell) -> str | None:
        return (
            self.names_by_keyword.get(normalize_keyword(header))
            if isinstance(header, str)
            else None
        )

    def list_unknown_headers(self, headers: Sequence[Cell]) -> list[str]:
        return [str(cell) for cell in headers if cell != "" and not self.get_column_name(cell)]

    def count_columns(self, cells: Sequence[Cell]) -> int:
        return len({self.get_column_name(cell) for cell in cells} - {None})
