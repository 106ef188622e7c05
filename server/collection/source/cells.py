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


# A Decimal comes from a numeric XLSX cell, to which the rules for typed separators do not apply.
CellValue = str | Decimal
Cell = CellValue | UnreadableCell


def clean_text(text: str) -> str:
    """Remove the differences that a spreadsheet does not show."""
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def normalize_keyword(text: str) -> str:
    """Reduce a header or a choice to its letters and digits: "Price / m²" becomes "pricem2"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).casefold()))


def parse_text(value: CellValue) -> str:
    text = value if isinstance(value, str) else f"{value:f}"
    if len(text) > MAX_TEXT_LENGTH:
        raise InvalidValueError(f"{len(text)} characters exceed the limit of {MAX_TEXT_LENGTH}.")
    if any(unicodedata.category(character) == "Cc" or character == "\ufffd" for character in text):
        raise InvalidValueError(f"{text!r} contains a control or replacement character; retype it.")
    return text


def parse_choice(value: CellValue, choices_by_keyword: Mapping[str, str]) -> str:
    choice = choices_by_keyword.get(normalize_keyword(parse_text(value)))
    if choice is None:
        expected = ", ".join(dict.fromkeys(choices_by_keyword.values()))
        raise InvalidValueError(f'"{value}" is not one of: {expected}.')
    return choice
