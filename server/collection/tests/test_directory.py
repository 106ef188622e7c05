import pytest

from collection.errors import CollectionError
from collection.source.directory import read_source
from collection.tests.factories import build_edge_row, build_shade_row, build_sink_row


def test_reports_every_error_of_every_file(source):
    source.write_csv(
        "shades", [build_shade_row(101, name="", image="none.jpg"), build_shade_row(102, id="")]
    )
    source.write_csv("edges", [build_edge_row(pricePerM="free")])

    assert [error.split(": ")[0] for error in source.read_errors()] == [
        "shades.csv, row 2, column C (name)",
        "shades.csv, row 2, column F (image)",
        "shades.csv, row 3, column A (id)",
        "edges.csv, row 2, column E (pricePerM)",
    ]


def test_warns_of_an_ignored_column(source):
    source.write_csv("shades", [build_shade_row(Stock=4)])

    assert read_source(source.path).warnings == ['shades.csv: ignored the column "Stock".']


def test_ignores_the_case_of_a_table_file_name(source):
    (source.path / "shades.csv").rename(source.path / "Shades.CSV")

    assert len(source.read_records()["shades"]) == 1


def test_names_a_missing_table(source):
    (source.path / "edges.csv").unlink()

    [error] = source.read_errors()

    assert "expected either edges.csv or one XLSX workbook" in error


def test_refuses_a_collection_without_shades(source):
    source.write_text("shades.csv", ",".join(build_shade_row()))

    assert source.read_errors() == ["shades.csv: at least one row is required below the header."]


def test_accepts_a_collection_without_sinks(source):
    source.write_text("sinks.csv", ",".join(build_sink_row()))

    assert source.read_records()["sinks"] == []


def test_reads_settings_saved_with_a_byte_order_mark(source):
    source.write_text("collection.toml", '\ufeffcurrency = "eur"\r\nis_sample = true')

    result = read_source(source.path)

    assert (result.currency, result.is_sample) == ("EUR", True)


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
