"""Checks a price such as 456.875, which is read as 456875, against the rest of its column.

A spreadsheet saves an unrounded result in that form too, and then it means about 457.
"""

from dataclasses import dataclass

from collection.source.numbers import GROUPED_NUMBER, ONE_SEPARATOR_THREE_DIGITS
from collection.source.prices import extract_number_text, parse_price
from collection.source.table import Row

OTHER_SEPARATOR = {".": ",", ",": "."}


@dataclass(frozen=True)
class TypedPrice:
    row: Row
    text: str
    decimal_separator: str
    is_ambiguous: bool


def check_price_column(rows: list[Row], column_name: str, currency: str) -> list[str]:
    """Add an error to each row whose separator another row contradicts. Return the warnings."""
    prices = list_typed_prices(rows, column_name, currency)
    ambiguous_prices = [price for price in prices if price.is_ambiguous]
    examples_by_separator = {price.decimal_separator: price for price in reversed(prices)}
    for price in ambiguous_prices:
        if example := examples_by_separator.get(OTHER_SEPARATOR[price.decimal_separator]):
            price.row.add_error(
                column_name,
                f'"{price.text}" is ambiguous: row {example.row.number} has "{example.text}", '
                "with another decimal separator. Write the price without a thousands separator "
                "and with at most two decimals.",
            )
    if not prices or len(ambiguous_prices) < len(prices):
        return []
    first = prices[0]
    return [
        f'{first.row.format_location(column_name)}: "{first.text}" was read as '
        f"{parse_price(first.text, currency)}, because three digits after a separator are a "
        "thousands group. Check the prices of this form."
    ]


def list_typed_prices(rows: list[Row], column_name: str, currency: str) -> list[TypedPrice]:
    """List the prices that have a point or a comma, in the rows without an error."""
    prices = []
    for row in rows:
        cell = row.get_cell(column_name)
        if isinstance(cell, str) and not row.errors:
            number_text = extract_number_text(cell, currency)
            if separator := infer_decimal_separator(number_text):
                is_ambiguous = bool(ONE_SEPARATOR_THREE_DIGITS.fullmatch(number_text))
                prices.append(TypedPrice(row, cell, separator, is_ambiguous))
    return prices


def infer_decimal_separator(number_text: str) -> str | None:
    grouped = GROUPED_NUMBER.fullmatch(number_text)
    if grouped and grouped["separator"] in OTHER_SEPARATOR:
        return OTHER_SEPARATOR[grouped["separator"]]
    return next((separator for separator in OTHER_SEPARATOR if separator in number_text), None)
