import json
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from collection.errors import InvalidValueError
from collection.source.prices import MAX_PRICE, parse_price


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("0", 0),
        ("1200", 1200),
        ("1,200", 1200),
        ("1.200", 1200),
        ("450.000", 450000),
        ("1 200", 1200),
        ("1’200.50", 1200.5),
        ("1200,5", 1200.5),
        ("1.200,50", 1200.5),
        ("1,200.50", 1200.5),
        ("1.200.000", 1200000),
        ("1,20,000", 120000),
        ("1200.5000", 1200.5),
        (".5", 0.5),
        ("$1,200", 1200),
        ("1200 usd", 1200),
    ],
)
def test_reads_a_price_as_people_type_it(text, expected_price):
    assert parse_price(text, "USD") == expected_price


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("5000.000", "is ambiguous"),
        ("0,500", "is ambiguous"),
        ("12.3456", "more than two decimals"),
        ("100000000", "outside the price range"),
        ("€1200", "not a price in USD"),
        ("1200 EUR", "not a price in USD"),
        ("-5", "not a price"),
        ("1,2,3", "not a price"),
        ("12 50", "not a price"),
        ("1.2E+03", "scientific notation"),
        ("$", "not a price"),
        ("on request", "not a price"),
    ],
)
def test_refuses_a_price_and_names_the_cause(text, expected_message):
    with pytest.raises(InvalidValueError, match=expected_message):
        parse_price(text, "USD")


@settings(derandomize=True, deadline=None)
@given(
    price=st.decimals(min_value=0, max_value=MAX_PRICE, places=2),
    separators=st.sampled_from([",.", ".,", " ,", "'."]),
)
def test_a_formatted_price_reaches_json_unchanged(price, separators):
    text = f"{price:,.2f}".translate(str.maketrans(",.", separators))

    assert Decimal(json.dumps(parse_price(text, "USD"))) == price
