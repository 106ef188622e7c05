"""Prices as people type them. Text with two possible meanings is refused."""

import re
from decimal import Decimal

from collection.errors import InvalidValueError
from collection.source.cells import CellValue, NumericCell, parse_text
from collection.source.numbers import (
    GROUPED_NUMBER,
    ONE_SEPARATOR_THREE_DIGITS,
    TYPOGRAPHIC_MARKS,
    parse_number,
)

MAX_PRICE = Decimal("99999999.99")
CURRENCY_SYMBOLS = {
    **dict.fromkeys(("USD", "CAD", "AUD", "NZD", "SGD", "HKD", "MXN"), "$"),
    **dict.fromkeys(("JPY", "CNY"), "¥"),
    "EUR": "€",
    "GBP": "£",
    "INR": "₹",
    "RUB": "₽",
}
# A bare $ is left out: in a built-in format it stands for the currency of any locale.
CURRENCY_IN_NUMBER_FORMAT = re.compile(r"(?<=\[\$)(?:[A-Z]{3}|\$)|[€£¥₹₽]")


def parse_price(value: CellValue, currency: str) -> int | float:
    """Return the price as a JSON number. Ten significant digits survive a float unchanged."""
    if isinstance(value, NumericCell):
        check_number_format(value, currency)
        price = value.number
    else:
        price = parse_price_text(parse_text(value), currency)
    if not 0 <= price <= MAX_PRICE:
        raise InvalidValueError(f'"{value}" is outside the price range of 0 to {MAX_PRICE:,}.')
    if price != round(price, 2):
        raise InvalidValueError(f'"{value}" has more than two decimals; round it.')
    return int(price) if price == int(price) else float(price)


def parse_price_text(text: str, currency: str) -> Decimal:
    number_text = extract_number_text(text, currency)
    is_grouped = GROUPED_NUMBER.fullmatch(number_text)
    if ONE_SEPARATOR_THREE_DIGITS.fullmatch(number_text) and not is_grouped:
        raise InvalidValueError(
            f'"{text}" is ambiguous: three digits after a separator are a thousands group. '
            "Write the price with at most two decimals."
        )
    price = parse_number(number_text, prefers_grouping=True)
    if price is None:
        raise InvalidValueError(f'"{text}" is not a price in {currency}, such as 1250.50.')
    return price


def check_number_format(cell: NumericCell, currency: str) -> None:
    label = CURRENCY_IN_NUMBER_FORMAT.search(cell.number_format)
    if label and label[0] not in list_currency_labels(currency):
        raise InvalidValueError(
            f"the cell is formatted in {label[0]}, but the collection's currency is {currency}. "
            "Correct the currency or the cell's format."
        )


def extract_number_text(price_text: str, currency: str) -> str:
    number_text = price_text.upper().translate(TYPOGRAPHIC_MARKS)
    for label in list_currency_labels(currency):
        number_text = number_text.removeprefix(label).removesuffix(label).strip()
    return number_text


def list_currency_labels(currency: str) -> list[str]:
    return [currency, CURRENCY_SYMBOLS.get(currency, currency)]
