"""Finds the changes that would alter the meaning of projects saved on phones."""

from collection.changes import compare_records, list_changed_fields
from collection.models import CollectionVersion
from collection.records import Record
from collection.source.directory import Source
from collection.source.settings_file import SETTINGS_FILE_NAME

SINK_GEOMETRY_FIELDS = (
    "mounts",
    "shape",
    "widthMm",
    "depthMm",
    "heightMm",
    "cutoutWidthMm",
    "cutoutDepthMm",
    "cutoutRadiusMm",
)


def find_conflicts(source: Source, previous: CollectionVersion) -> list[str]:
    return [
        *find_currency_change(source, previous.currency),
        *find_shade_id_changes(source, previous.records["shades"]),
        *find_sink_geometry_changes(source, previous.records["sinks"]),
    ]


def find_currency_change(source: Source, previous_currency: str) -> list[str]:
    if source.currency == previous_currency:
        return []
    return [
        f"{SETTINGS_FILE_NAME}: currency cannot change from {previous_currency} to "
        f"{source.currency}, because users' own prices and exchange rates depend on it."
    ]


def find_shade_id_changes(source: Source, previous_shades: list[Record]) -> list[str]:
    """Renumbering the ids, as after inserting a row, would give saved projects another stone."""
    previous_ids_by_code = {
        shade["articleCode"]: shade["id"] for shade in previous_shades if shade["active"]
    }
    return [
        f"{source.format_location('shades', shade, 'id')}: the id of shade {shade['articleCode']} "
        f"cannot change from {previous_id} to {shade['id']}, because saved projects refer to it."
        for shade in source.records["shades"]
        if (previous_id := previous_ids_by_code.get(shade["articleCode"]))
        and previous_id != shade["id"]
    ]


def find_sink_geometry_changes(source: Source, previous_sinks: list[Record]) -> list[str]:
    return [
        f"{source.format_location('sinks', sink, field)}: {field} of sink {sink['id']} cannot "
        f"change from {previous_sink[field]} to {sink[field]}, because saved drawings depend on "
        "it. Give the changed model a new id."
        for previous_sink, sink in compare_records(previous_sinks, source.records["sinks"]).changed
        for field in list_changed_fields(previous_sink, sink)
        if field in SINK_GEOMETRY_FIELDS
    ]
