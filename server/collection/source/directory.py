"""Reads a source directory: collection.toml, three tables and images/."""

from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path

from collection.errors import CollectionError
from collection.records import RECORD_KINDS, MediaFile, Record, RecordKind, RecordsByKind
from collection.source.cells import parse_choice
from collection.source.columns import PRICE_COLUMN_NAMES, HeaderMatcher
from collection.source.csv_file import read_csv_table
from collection.source.groups import unify_group_spellings
from collection.source.images import ImageDirectory
from collection.source.price_column import check_price_column
from collection.source.record_reader import RecordReader
from collection.source.settings_file import SETTINGS_FILE_NAME, read_settings
from collection.source.table import Row, Table
from collection.source.workbook import read_sheet_table

UNIQUE_COLUMN_NAMES = ("id", "articleCode")
ACTIVE_CHOICES_BY_KEYWORD = {
    **dict.fromkeys(("yes", "y", "true", "1"), "yes"),
    **dict.fromkeys(("no", "n", "false", "0"), "no"),
}


@dataclass
class Source:
    """The valid records of a source directory, and the errors of the others."""

    currency: str
    is_sample: bool
    records: RecordsByKind = field(default_factory=lambda: {kind: [] for kind in RECORD_KINDS})
    rows_by_kind_and_id: dict[tuple[RecordKind, str], Row] = field(default_factory=dict)
    image_files: list[MediaFile] = field(default_factory=list)
    errors: list[str] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)

    def format_location(self, kind: RecordKind, record: Record, column_name: str) -> str:
        return self.rows_by_kind_and_id[kind, str(record["id"])].format_location(column_name)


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
    rows = [row for row in table.rows if is_active(row) or row.errors]
    # A new project needs a shade and an edge, but no sink.
    if not rows and kind != "sinks":
        source.errors.append(f"{table.name}: at least one active row is required.")
    records = [read_record(row) for row in rows]
    for column_name in UNIQUE_COLUMN_NAMES:
        check_unique_column(rows, records, column_name)
    source.warnings += check_price_column(rows, PRICE_COLUMN_NAMES[kind], source.currency)
    for row, record in zip(rows, records, strict=True):
        source.errors += row.errors
        if not row.errors:
            source.records[kind].append(record)
            source.rows_by_kind_and_id[kind, str(record["id"])] = row


def is_active(row: Row) -> bool:
    choice = row.read_value(
        "active",
        lambda value: parse_choice(value, ACTIVE_CHOICES_BY_KEYWORD),
        is_required=row.has_column("active"),
    )
    return choice != "no"


def check_unique_column(rows: list[Row], records: list[Record], column_name: str) -> None:
    row_numbers_by_value: dict[str, int] = {}
    for row, record in zip(rows, records, strict=True):
        value = record.get(column_name)
        if isinstance(value, str) and row.has_column(column_name):
            first_number = row_numbers_by_value.setdefault(value.casefold(), row.number)
            if first_number != row.number:
                row.add_error(column_name, f'"{value}" is already used in row {first_number}.')
