import zlib
from collections.abc import Iterator
from contextlib import closing
from decimal import Decimal
from pathlib import Path
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell import Cell as SheetCell
from openpyxl.cell import MergedCell

from collection.errors import CollectionError
from collection.records import RecordKind
from collection.source.cells import (
    Cell,
    NumericCell,
    UnreadableCell,
    clean_text,
    normalize_keyword,
)
from collection.source.columns import HeaderMatcher
from collection.source.files import check_file_size
from collection.source.table import Table, read_table

# openpyxl has no exception of its own: those of zipfile and of the XML parser pass through it.
DAMAGED_WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    KeyError,
    NotImplementedError,
    OSError,
    ParseError,
    ValueError,
    zlib.error,
)


def read_sheet_table(path: Path, kind: RecordKind, matcher: HeaderMatcher) -> Table:
    return read_table(f"{path.name}, sheet {kind}", read_sheet_rows(path, kind), matcher)


def read_sheet_rows(path: Path, kind: RecordKind) -> Iterator[list[Cell]]:
    check_file_size(path)
    # openpyxl reads either a formula or its saved result. Both are needed to tell a formula that
    # was never calculated from an empty cell.
    try:
        with (
            closing(load_workbook(path, read_only=True, data_only=True)) as results,
            closing(load_workbook(path, read_only=True)) as formulas,
        ):
            sheet_name = find_sheet_name(results, path, kind)
            for result_row, formula_row in zip(
                iterate_rows(results, sheet_name), iterate_rows(formulas, sheet_name), strict=True
            ):
                yield list(map(convert_cell, result_row, formula_row))
    except DAMAGED_WORKBOOK_ERRORS as error:
        raise CollectionError(
            f"{path.name}: not a readable XLSX workbook ({error}). Save it as .xlsx, without a "
            "password."
        ) from error


def find_sheet_name(workbook: Workbook, path: Path, kind: RecordKind) -> str:
    names = [name for name in workbook.sheetnames if normalize_keyword(name) == kind]
    if len(names) != 1:
        raise CollectionError(
            f'{path.name}: expected one sheet named "{kind}", found: '
            f"{', '.join(workbook.sheetnames)}."
        )
    return names[0]


def iterate_rows(
    workbook: Workbook, sheet_name: str
) -> Iterator[tuple[SheetCell | MergedCell, ...]]:
    sheet = workbook[sheet_name]
    # Some programs save wrong dimensions, which would hide the rows beyond them.
    sheet.reset_dimensions()
    return sheet.iter_rows()


def convert_cell(result_cell: SheetCell | MergedCell, formula_cell: SheetCell | MergedCell) -> Cell:
    value = result_cell.value
    if value is None:
        # The data type "str" marks a formula whose result is empty text.
        if formula_cell.data_type == "f" and result_cell.data_type != "str":
            return UnreadableCell(
                "the formula has no saved result. Open the workbook in a spreadsheet program and "
                "save it."
            )
        return ""
    if isinstance(value, bool):
        return str(value).upper()
    # 0 is also the result of a reference to an empty cell, and of every formula in a workbook
    # written by a library that cannot calculate, such as XlsxWriter.
    if formula_cell.data_type == "f" and value == 0:
        return UnreadableCell(
            "the formula's saved result is 0. Check its references and recalculate the workbook, "
            "or type 0 if it is meant."
        )
    if result_cell.data_type == "e":
        return UnreadableCell(f"the cell holds the error {value}.")
    if isinstance(value, str):
        return clean_text(value)
    if not isinstance(value, int | float):
        return UnreadableCell(f"{value} is a date or a time. Format the cell as text.")
    # Spreadsheets show 15 significant digits; the rest is binary rounding error.
    return NumericCell(Decimal(f"{value:.15g}"), result_cell.number_format)
