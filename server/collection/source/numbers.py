"""Unsigned numbers with any of the usual decimal and grouping separators."""

import re
from decimal import Decimal

from collection.errors import InvalidValueError

PLAIN_NUMBER = re.compile(r"(?=.*\d)(?P<whole>\d*)(?:[.,](?P<decimals>\d*))?")
# Groups of two digits are the Indian form, 1,20,000.
GROUPED_NUMBER = re.compile(
    r"(?P<whole>[1-9]\d{0,2}(?P<separator>[.,' ])(?:\d{2,3}(?P=separator))*\d{3})"
    r"(?:(?!(?P=separator))[.,](?P<decimals>\d+))?"
)
ONE_SEPARATOR_THREE_DIGITS = re.compile(r"(?P<whole>\d*)[.,]\d{3}")
SCIENTIFIC_NOTATION = re.compile(r"[\d.,]+e[+-]?\d+", re.IGNORECASE)
TYPOGRAPHIC_MARKS = str.maketrans("’‘”“″\u2044", '\'\'"""/')


def parse_number(text: str, *, prefers_grouping: bool) -> Decimal | None:
    """Return None for unreadable text. With prefers_grouping, 1,200 is 1200 and not 1.2."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidValueError(
            f'"{text}" is in scientific notation, which may have lost digits. Format the column '
            "as a plain number."
        )
    grouped, plain = GROUPED_NUMBER.fullmatch(text), PLAIN_NUMBER.fullmatch(text)
    match = (grouped or plain) if prefers_grouping else (plain or grouped)
    if match is None:
        return None
    whole_digits = re.sub(r"\D", "", match["whole"])
    return Decimal(f"0{whole_digits}.{match['decimals'] or 0}")
