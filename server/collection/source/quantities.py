"""Prices and lengths as people type them. Text with two possible meanings is refused."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal

from collection.errors import InvalidValueError
from collection.source.cells import CellValue, clean_text, parse_text

MAX_PRICE = Decimal("99999999.99")
CURRENCY_SYMBOLS = {
    **dict.fromkeys(("USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN"), "$"),
    **dict.fromkeys(("JPY", "CNY"), "¥"),
    "EUR": "€",
    "GBP": "£",
    "INR": "₹",
    "RUB": "₽",
}
MM_PER_INCH = Decimal("25.4")
MM_PER_UNIT: dict[str, int | Decimal] = {
    "mm": 1,
    "cm": 10,
    "m": 1000,
    "in": MM_PER_INCH,
    '"': MM_PER_INCH,
}

PLAIN_NUMBER = re.compile(r"(?=.*\d)(?P<whole>\d*)(?:[.,](?P<decimals>\d*))?")
# Groups of two digits are the Indian form, 1,20,000.
GROUPED_NUMBER = re.compile(
    r"(?P<whole>[1-9]\d{0,2}(?P<separator>[.,' ])(?:\d{2,3}(?P=separator))*\d{3})"
    r"(?:(?!(?P=separator))[.,](?P<decimals>\d+))?"
)
ONE_SEPARATOR_THREE_DIGITS = re.compile(r"(?P<whole>\d*)[.,]\d{3}")
LENGTH_WITH_UNIT = re.compile(r"(?P<number>.+?) ?(?P<unit>mm|cm|m|in|\")?")
INCH_FRACTION = re.compile(r"(?:(?P<whole>\d+)[ -])?(?P<numerator>\d+)/(?P<denominator>[1-9]\d*)")
SCIENTIFIC_NOTATION = re.compile(r"[\d.,]+e[+-]?\d+", re.IGNORECASE)
VULGAR_FRACTION = re.compile("[¼-¾⅐-⅞]")
TYPOGRAPHIC_MARKS = str.maketrans("’‘”“″\u2044", '\'\'"""/')


def parse_price(value: CellValue, currency: str) -> int | float:
    """Return the price as a JSON number. Ten significant digits survive a float unchanged."""
    price = value if isinstance(value, Decimal) else parse_price_text(parse_text(value), currency)
    if not 0 <= price <= MAX_PRICE:
        raise InvalidValueError(f'"{value}" is outside the price range of 0 to {MAX_PRICE:,}.')
    if price != round(price, 2):
        raise InvalidValueError(f'"{value}" has more than two decimals; round it.')
    return int(price) if price == int(price) else float(price)


def parse_price_text(text: str, currency: str) -> Decimal:
    number_text = text.upper().translate(TYPOGRAPHIC_MARKS)
    for label in (currency, CURRENCY_SYMBOLS.get(currency, "")):
        number_text = number_text.removeprefix(label).removesuffix(label).strip()
    if ONE_SEPARATOR_THREE_DIGITS.fullmatch(number_text) and not GROUPED_NUMBER.fullmatch(
        number_text
    ):
        raise InvalidValueError(
            f'"{text}" is ambiguous: three digits after a separator are a thousands group. '
            "Write the price with at most two decimals."
        )
    price = parse_number(number_text, is_lone_separator_grouping=True)
    if price is None:
        raise InvalidValueError(f'"{text}" is not a price in {currency}, such as 1250.50.')
    return price


def parse_length_mm(value: CellValue, minimum_mm: int, maximum_mm: int) -> int:
    exact_mm = value if isinstance(value, Decimal) else parse_length_text(parse_text(value))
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
        lone_separator = ONE_SEPARATOR_THREE_DIGITS.fullmatch(number_text)
        is_grouping = unit == "mm" and bool(lone_separator and len(lone_separator["whole"]) == 1)
        number = parse_number(number_text, is_lone_separator_grouping=is_grouping)
        if number is not None:
            return number * MM_PER_UNIT[unit]
    raise InvalidValueError(f'"{text}" is not a length, such as 450, 45 cm or 17 3/4 in.')


def normalize_length_text(text: str) -> str:
    # The space keeps 22½ from becoming 221/2.
    text = VULGAR_FRACTION.sub(lambda match: f" {unicodedata.normalize('NFKC', match[0])}", text)
    text = clean_text(text).lower().translate(TYPOGRAPHIC_MARKS)
    return re.sub(r"(inch|inches|in\.|'')$", "in", text)


def parse_number(text: str, *, is_lone_separator_grouping: bool) -> Decimal | None:
    """Read an unsigned number. The flag decides whether 1,200 is 1200 or 1.2."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise InvalidValueError(
            f'"{text}" is in scientific notation, which may have lost digits. Format the column '
            "as a plain number."
        )
    grouped, plain = GROUPED_NUMBER.fullmatch(text), PLAIN_NUMBER.fullmatch(text)
    match = (grouped or plain) if is_lone_separator_grouping else (plain or grouped)
    if match is None:
        return None
    whole_digits = re.sub(r"\D", "", match["whole"])
    return Decimal(f"0{whole_digits}.{match['decimals'] or 0}")
