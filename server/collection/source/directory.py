"""Reads a source directory: collection.toml, three tables and images/."""

import re
import tomllib
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path

from collection.errors import CollectionError
from collection.records import RECORD_KINDS, MediaFile, Record, RecordKind, RecordsByKind
from collection.source.columns import HeaderMatcher
from collection.source.csv_file import read_csv_table
from collection.source.files import read_text_file
from collection.source.images import ImageDirectory
from collection.source.record_reader import RecordReader, unify_group_spellings
from collection.source.table import Row, Table
from collection.source.workbook import read_sheet_table

SETTINGS_FILE_NAME = "collection.toml"
UNIQUE_FIELDS = ("id", "articleCode")


@dataclass
class Source:
    """The valid records of a source directory, and the errors of the others."""

    currency: str
    is_sample: bool
    records: RecordsByKind = field(default_factory=lambda: {kind: [] for kind in RECORD_KINDS})
    sink_rows_by_id: dict[str, Row] = field(default_factory=dict)
    image_files: list[MediaFile] = field(default_factory=list)
    errors: list[str] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)


def read_source(source_directory: Path) -> Source:
    source = Source(*read_settings(source_directory / SETTINGS_FILE_NAME))
    images = ImageDirectory(source_directory / "images")
    reader = RecordReader(source.currency, images)
    read_functions = (reader.read_shade, reader.read_sink, reader.read_edge)
    for kind, read_record in zip(RECORD_KINDS, read_functions, strict=True):
        try:
            table = load_table(source_directory, kind, HeaderMatcher(kind, source.currency))
        except CollectionError as error:
            # An unreadable workbook gives the same error for each of its sheets.
            source.errors += [message for message in error.messages if message not in source.errors]
        else:
            add_records(source, kind, table, read_record)
    unify_group_spellings(source.records["shades"])
    source.image_files = [image.file for image in images.images_by_path.values()]
    return source


def read_settings(path: Path) -> tuple[str, bool]:
    """Return currency and is_sample."""
    if not path.is_file():
        raise CollectionError(f'{path} is missing. It needs a line such as: currency = "EUR"')
    try:
        settings = tomllib.loads(read_text_file(path))
    except tomllib.TOMLDecodeError as error:
        raise CollectionError(f"{path.name}: invalid TOML: {error}.") from error
    currency = settings.pop("currency", None)
    is_sample = settings.pop("is_sample", False)
    errors = [f"{path.name}: {key} is not one of: currency, is_sample." for key in settings]
    if not (isinstance(currency, str) and re.fullmatch("[A-Za-z]{3}", currency)):
        errors.append(f'{path.name}: currency must be an ISO code such as "EUR", got {currency!r}.')
    if not isinstance(is_sample, bool):
        errors.append(f"{path.name}: is_sample must be true or false, got {is_sample!r}.")
    if errors:
        raise CollectionError(*errors)
    return currency.upper(), is_sample


def load_table(source_directory: Path, kind: RecordKind, matcher: HeaderMatcher) -> Table:
    # Excel names its lock files ~$*.xlsx, and macOS its metadata files ._*.
    paths = [
        path
        for path in sorted(source_directory.glob("[!~.]*"))
        if path.name.lower() == f"{kind}.csv" or path.suffix.lower() == ".xlsx"
    ]
    if len(paths) != 1:
        found = ", ".join(path.name for path in paths) or "neither"
        raise CollectionError(
            f"{source_directory}: expected either {kind}.csv or one XLSX workbook, found {found}."
        )
    if paths[0].suffix.lower() == ".csv":
        return read_csv_table(paths[0], matcher)
    return read_sheet_table(paths[0], kind, matcher)


def add_records(
    source: Source, kind: RecordKind, table: Table, read_record: Callable[[Row], Record]
) -> None:
    source.warnings += [
        f'{table.name}: ignored the column "{header}".' for header in table.ignored_headers
    ]
    # A new project needs a shade and an edge, but no sink.
    if not table.rows and kind != "sinks":
        source.errors.append(f"{table.name}: at least one row is required below the header.")
    row_numbers_by_value: dict[tuple[str, str], int] = {}
    for row in table.rows:
        record = read_record(row)
        check_unique_fields(row, record, row_numbers_by_value)
        source.errors += row.errors
        if not row.errors:
            source.records[kind].append(record)
            if kind == "sinks":
                source.sink_rows_by_id[str(record["id"])] = row


def check_unique_fields(
    row: Row, record: Record, row_numbers_by_value: dict[tuple[str, str], int]
) -> None:
    for field_name in UNIQUE_FIELDS:
        value = record.get(field_name)
        if isinstance(value, str):
            first_number = row_numbers_by_value.setdefault(
                (field_name, value.casefold()), row.number
            )
            if first_number != row.number:
                row.add_error(field_name, f'"{value}" is already used in row {first_number}.')
