"""The value of one CSV or XLSX cell, and its reading as text or as a choice."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

from collection.errors import InvalidValueError

MAX_TEXT_LENGTH = 120
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u2060\ufeff]")


@dataclass(frozen=True)
class UnreadableCell:
    """A workbook cell without a usable value. It is an error only in a column that is read."""

    reason: str


@dataclass(frozen=True)
class NumericCell:
    """A workbook cell that holds a number. The rules for typed separators do not apply to it."""

    number: Decimal
    number_format: str

    def __str__(self) -> str:
        return f"{self.number:f}"


CellValue = str | NumericCell
Cell = CellValue | UnreadableCell


def clean_text(text: str) -> str:
    """Remove the differences that a spreadsheet does not show."""
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def normalize_keyword(text: str) -> str:
    """Reduce a header or a choice to its letters and digits: "Price / m²" becomes "pricem2"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).casefold()))


def parse_text(value: CellValue) -> str:
    text = value if isinstance(value, str) else format_numeric_cell(value)
    if len(text) > MAX_TEXT_LENGTH:
        raise InvalidValueError(f"{len(text)} characters exceed the limit of {MAX_TEXT_LENGTH}.")
    if any(unicodedata.category(character) == "Cc" or character == "\ufffd" for character in text):
        raise InvalidValueError(f"{text!r} contains a control or replacement character; retype it.")
    return text


def format_numeric_cell(cell: NumericCell) -> str:
    """Return the text that a spreadsheet shows, such as the article code 0007 for the number 7."""
    if cell.number_format.casefold() in ("general", "@"):
        return str(cell)
    if set(cell.number_format) == {"0"} and str(cell).isdecimal():
        return str(cell).zfill(len(cell.number_format))
    raise InvalidValueError(
        f"the number {cell} has the format {cell.number_format}, so it may be shown as other "
        "text. Format the cell as text and retype it."
    )


def parse_choice(value: CellValue, choices_by_keyword: Mapping[str, str]) -> str:
    choice = choices_by_keyword.get(normalize_keyword(parse_text(value)))
    if choice is None:
        expected = ", ".join(dict.fromkeys(choices_by_keyword.values()))
        raise InvalidValueError(f'"{value}" is not one of: {expected}.')
    return choice
