import csv
import io
from collections.abc import Iterator
from pathlib import Path

from collection.errors import CollectionError
from collection.source.cells import Cell, clean_text
from collection.source.columns import HeaderMatcher
from collection.source.files import read_text_file
from collection.source.table import MAX_HEADER_ROW_NUMBER, Table, count_used_cells, read_table

DELIMITERS = ",;\t|"


def read_csv_table(path: Path, matcher: HeaderMatcher) -> Table:
    table = read_table(path.name, read_csv_rows(path, matcher), matcher)
    report_split_cells(table)
    return table


def report_split_cells(table: Table) -> None:
    """Flag rows with surplus cells: an unquoted 1250,50 would otherwise be read as 1250."""
    header_count = count_used_cells(table.headers)
    # Empty surplus cells are harmless only when every row has them.
    shortest_length = min((len(row.cells) for row in table.rows), default=0)
    max_length = max(len(table.headers), shortest_length)
    for row in table.rows:
        if count_used_cells(row.cells) > header_count or len(row.cells) > max_length:
            row.errors.append(
                f"{table.name}, row {row.number}: {len(row.cells)} cells for {header_count} "
                "headers. Put a value that contains the delimiter in quotation marks."
            )


def read_csv_rows(path: Path, matcher: HeaderMatcher) -> Iterator[list[Cell]]:
    text = read_text_file(path)
    # Without strict, an unclosed quote would silently absorb all the rows after it.
    reader = csv.reader(
        io.StringIO(text),
        delimiter=choose_delimiter(text, matcher),
        skipinitialspace=True,
        strict=True,
    )
    row_number = 1
    try:
        for cells in reader:
            yield [clean_text(cell) for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise CollectionError(
            f"{path.name}, row {row_number}: invalid CSV ({error}). Check the row's quotation "
            "marks."
        ) from error


def choose_delimiter(text: str, matcher: HeaderMatcher) -> str:
    """Choose the delimiter that yields the most known headers.

    csv.Sniffer counts characters instead, so decimal commas and title rows mislead it.
    """
    lines = text.split("\n", MAX_HEADER_ROW_NUMBER)[:MAX_HEADER_ROW_NUMBER]
    return max(
        DELIMITERS,
        key=lambda delimiter: max(matcher.count_columns(line.split(delimiter)) for line in lines),
    )
