import pytest

PRICE_LOCATION = "shades.csv, row 2, column E (basePricePerM2)"


@pytest.mark.parametrize(
    "prices",
    [
        ["456.875", "483.75"],
        ["456,875", "483,75"],
        ["$456.875", "$1,250.50"],
        ["456.875", "1,200,000"],
    ],
)
def test_refuses_three_digits_after_the_decimal_separator_of_another_price(source, prices):
    source.write_shade_prices(prices)

    [error] = source.read_errors()

    assert error.startswith(f'{PRICE_LOCATION}: "{prices[0]}" is ambiguous: row 3 has')


def test_refuses_both_prices_when_their_grouping_separators_differ(source):
    source.write_shade_prices(["456.875", "1,200"])

    assert len(source.read_errors()) == 2


@pytest.mark.parametrize(
    ("prices", "expected_prices"),
    [
        (["1.200", "483,75"], [1200, 483.75]),
        (["1,200", "1,250.50"], [1200, 1250.5]),
        (["450.000", "1.200.000", "900"], [450000, 1200000, 900]),
    ],
)
def test_reads_a_grouping_separator_that_the_other_prices_agree_with(
    source, prices, expected_prices
):
    source.write_shade_prices(prices)

    shades = source.read_records()["shades"]

    assert [shade["basePricePerM2"] for shade in shades] == expected_prices


def test_warns_once_when_no_other_price_shows_what_a_separator_means(source):
    source.write_shade_prices(["450.000", "520.000", "900"])

    [warning] = source.read_warnings()

    assert warning.startswith(f'{PRICE_LOCATION}: "450.000" was read as 450000')


def test_does_not_warn_when_another_price_shows_what_a_separator_means(source):
    source.write_shade_prices(["1.200", "483,75"])

    assert source.read_warnings() == []
