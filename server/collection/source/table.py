"""Turns the cells of a CSV file or a sheet into rows whose values are read by column name."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from itertools import islice
from typing import TypeVar

from openpyxl.utils import get_column_letter

from collection.errors import CollectionError, InvalidValueError
from collection.records import MAX_RECORD_COUNT
from collection.source.cells import Cell, CellValue, UnreadableCell
from collection.source.columns import HeaderMatcher

MAX_HEADER_ROW_NUMBER = 50

T = TypeVar("T")


@dataclass
class Row:
    table_name: str
    number: int
    cells: list[Cell]
    column_indexes: dict[str, int]
    errors: list[str] = field(default_factory=list)

    def format_location(self, column_name: str) -> str:
        index = self.column_indexes.get(column_name)
        column = column_name if index is None else f"{get_column_letter(index + 1)} ({column_name})"
        return f"{self.table_name}, row {self.number}, column {column}"

    def add_error(self, column_name: str, message: str) -> None:
        self.errors.append(f"{self.format_location(column_name)}: {message}")

    def get_cell(self, column_name: str) -> Cell:
        index = self.column_indexes.get(column_name)
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    def has_column(self, column_name: str) -> bool:
        return column_name in self.column_indexes

    def read_value(
        self, column_name: str, parse: Callable[[CellValue], T], *, is_required: bool = True
    ) -> T | None:
        """Return the parsed cell, or None if it is empty or invalid. Errors go to self.errors."""
        cell = self.get_cell(column_name)
        if isinstance(cell, UnreadableCell):
            self.add_error(column_name, cell.reason)
        elif cell != "":
            try:
                return parse(cell)
            except InvalidValueError as error:
                self.add_error(column_name, str(error))
        elif is_required:
            self.add_error(column_name, "a value is required.")
        return None


@dataclass(frozen=True)
class Table:
    name: str
    headers: list[Cell]
    rows: list[Row]
    ignored_headers: list[str]


def read_table(name: str, cell_rows: Iterable[list[Cell]], matcher: HeaderMatcher) -> Table:
    """Skip title rows and empty rows. Row numbers stay those that a spreadsheet shows."""
    numbered_rows = (
        (number, cells) for number, cells in enumerate(cell_rows, 1) if count_used_cells(cells)
    )
    header_number, headers = find_header_row(name, numbered_rows, matcher)
    column_indexes = map_columns(f"{name}, row {header_number}", headers, matcher)
    rows = [
        Row(name, number, cells, column_indexes)
        for number, cells in islice(numbered_rows, MAX_RECORD_COUNT + 1)
    ]
    if len(rows) > MAX_RECORD_COUNT:
        raise CollectionError(f"{name}: the rows exceed the limit of {MAX_RECORD_COUNT:,}.")
    return Table(name, headers, rows, matcher.list_unknown_headers(headers))


def count_used_cells(cells: list[Cell]) -> int:
    """Count the cells up to the last one that is not empty."""
    return max((number for number, cell in enumerate(cells, 1) if cell != ""), default=0)


def find_header_row(
    name: str, numbered_rows: Iterable[tuple[int, list[Cell]]], matcher: HeaderMatcher
) -> tuple[int, list[Cell]]:
    """Consume numbered_rows up to the first row that has half of the required columns."""
    for number, cells in numbered_rows:
        if number > MAX_HEADER_ROW_NUMBER:
            break
        if matcher.count_columns(cells) * 2 >= len(matcher.required_names):
            return number, cells
    raise CollectionError(
        f"{name}: no header row in the first {MAX_HEADER_ROW_NUMBER} rows. Expected the columns "
        f"{', '.join(matcher.required_names)}."
    )


def map_columns(location: str, headers: list[Cell], matcher: HeaderMatcher) -> dict[str, int]:
    column_indexes: dict[str, int] = {}
    errors = []
    for index, header in enumerate(headers):
        column_name = matcher.get_column_name(header)
        if column_name is None:
            continue
        first_index = column_indexes.setdefault(column_name, index)
        if first_index != index:
            errors.append(
                f'{location}: the headers "{headers[first_index]}" and "{header}" both mean '
                f"{column_name}. Rename or remove one."
            )
    unknown_headers = ", ".join(f'"{header}"' for header in matcher.list_unknown_headers(headers))
    hint = f" Unknown headers: {unknown_headers}." if unknown_headers else ""
    errors += [
        f"{location}: the column {column_name} is missing.{hint}"
        for column_name in matcher.required_names
        if column_name not in column_indexes
    ]
    if errors:
        raise CollectionError(*errors)
    return column_indexes
