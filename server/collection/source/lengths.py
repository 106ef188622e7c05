"""Lengths as people type them, in millimetres unless they name a unit."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal

from collection.errors import InvalidValueError
from collection.source.cells import CellValue, NumericCell, clean_text, parse_text
from collection.source.numbers import ONE_SEPARATOR_THREE_DIGITS, TYPOGRAPHIC_MARKS, parse_number

MM_PER_INCH = Decimal("25.4")
MM_PER_UNIT: dict[str, int | Decimal] = {
    "mm": 1,
    "cm": 10,
    "m": 1000,
    "in": MM_PER_INCH,
    '"': MM_PER_INCH,
}

LENGTH_WITH_UNIT = re.compile(r"(?P<number>.+?) ?(?P<unit>mm|cm|m|in|\")?")
INCH_FRACTION = re.compile(r"(?:(?P<whole>\d+)[ -])?(?P<numerator>\d+)/(?P<denominator>[1-9]\d*)")
VULGAR_FRACTION = re.compile("[¼-¾⅐-⅞]")


def parse_length_mm(value: CellValue, minimum_mm: int, maximum_mm: int) -> int:
    exact_mm = (
        value.number if isinstance(value, NumericCell) else parse_length_text(parse_text(value))
    )
    length_mm = exact_mm.to_integral_value(ROUND_HALF_UP)
    if not minimum_mm <= length_mm <= maximum_mm:
        raise InvalidValueError(
            f'"{value}" is {length_mm:f} mm, outside the range of {minimum_mm} to {maximum_mm} mm.'
        )
    return int(length_mm)


def parse_length_text(text: str) -> Decimal:
    match = LENGTH_WITH_UNIT.fullmatch(normalize_length_text(text))
    if match:
        number_text, unit = match["number"], match["unit"] or "mm"
        fraction = INCH_FRACTION.fullmatch(number_text)
        if fraction and MM_PER_UNIT[unit] == MM_PER_INCH:
            inches = Decimal(fraction["numerator"]) / Decimal(fraction["denominator"])
            return (Decimal(fraction["whole"] or 0) + inches) * MM_PER_INCH
        # 1.200 mm is 1200 mm, whereas 609.600 mm and 1.200 m have decimals.
        single_separator = ONE_SEPARATOR_THREE_DIGITS.fullmatch(number_text)
        is_grouping = unit == "mm" and bool(
            single_separator and len(single_separator["whole"]) == 1
        )
        number = parse_number(number_text, prefers_grouping=is_grouping)
        if number is not None:
            return number * MM_PER_UNIT[unit]
    raise InvalidValueError(f'"{text}" is not a length, such as 450, 45 cm or 17 3/4 in.')


def normalize_length_text(text: str) -> str:
    # The space keeps 22½ from becoming 221/2.
    text = VULGAR_FRACTION.sub(lambda match: f" {unicodedata.normalize('NFKC', match[0])}", text)
    text = clean_text(text).lower().translate(TYPOGRAPHIC_MARKS)
    return re.sub(r"(inch|inches|in\.|'')$", "in", text)
