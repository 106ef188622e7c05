import json
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from collection.errors import InvalidValueError
from collection.source.quantities import MAX_PRICE, parse_length_mm, parse_price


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


@pytest.mark.parametrize(
    ("text", "expected_mm"),
    [
        ("1200 MM", 1200),
        ("1,200", 1200),
        ("1.200", 1200),
        ("1 200", 1200),
        ("609.600", 610),
        ("600,4", 600),
        ("600.5", 601),
        ("120cm", 1200),
        ("1,2 m", 1200),
        ("1.200 m", 1200),
        ('48"', 1219),
        ("48 inches", 1219),
        ("22-1/2 in", 572),
        ("22½”", 572),
    ],
)
def test_reads_a_length_as_people_type_it(text, expected_mm):
    assert parse_length_mm(text, 0, 3000) == expected_mm


@pytest.mark.parametrize("text", ["abc", "-600", "2/0 in", "12x5", "1/2", "mm"])
def test_refuses_an_unreadable_length(text):
    with pytest.raises(InvalidValueError, match="is not a length"):
        parse_length_mm(text, 0, 3000)
