import pytest

from collection.errors import CollectionError
from collection.source.directory import read_source


def test_reads_settings_saved_with_a_byte_order_mark(source):
    source.write_text("collection.toml", '\ufeffcurrency = "EUR"\r\nis_sample = true')

    result = read_source(source.path)

    assert (result.currency, result.is_sample) == ("EUR", True)


def test_ignores_the_case_of_the_currency(source):
    source.write_text("collection.toml", 'currency = "eur"')

    assert read_source(source.path).currency == "EUR"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "currency must be an ISO code"),
        ('currency = "$"', "currency must be an ISO code"),
        ("currency = USD", "invalid TOML"),
        ('currency = "USD"\nis_sample = "no"', "is_sample must be true or false"),
        ('currency = "USD"\nsample = true', "sample is not one of"),
    ],
)
def test_refuses_invalid_settings(source, text, expected_message):
    source.write_text("collection.toml", text)

    with pytest.raises(CollectionError, match=expected_message):
        read_source(source.path)
