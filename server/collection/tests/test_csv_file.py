import unicodedata

import pytest

from collection.tests.factories import build_shade_row

HEADER = "id,articleCode,name,group,basePricePerM2,image"
ROW = "s101,AC-101,Crème Brûlée,White,1250.50,white.jpg"
TEXT = f"{HEADER}\n{ROW}\n"

EQUIVALENT_TEXTS = {
    "byte order mark": f"\ufeff{TEXT}",
    "CRLF": TEXT.replace("\n", "\r\n"),
    "CR": TEXT.replace("\n", "\r"),
    "tabs": TEXT.replace(",", "\t"),
    "semicolons and decimal commas": TEXT.replace(",", ";").replace("1250.50", "1.250,50"),
    "quoted decimal comma": TEXT.replace("1250.50", '"1250,50"'),
    "no-break space in a price": TEXT.replace("1250.50", "1\u00a0250.50"),
    "spaces around cells": TEXT.replace(",", " , "),
    "header case and spacing": f" ID ,Article Code,NAME,Group,base_price_per_m2,Image\n{ROW}",
    "header aliases": f"Shade ID,SKU,Shade,Colour group,Price / m² (USD),Swatch\n{ROW}",
    "title rows": f"Price list; spring, 2027\n\n{TEXT}",
    "empty rows": f"\n{HEADER}\n,,,,,\n\n{ROW}\n,,,,,\n",
    "empty first and last columns": f",{HEADER},\n,{ROW},\n",
    "trailing delimiter on each record": f"{HEADER}\n{ROW},\n",
    "decomposed accents": unicodedata.normalize("NFD", TEXT),
    "image directory in the name": TEXT.replace("white.jpg", "images\\white.jpg"),
    "image name case": TEXT.replace("white.jpg", "White.JPG"),
}


@pytest.mark.parametrize("text", EQUIVALENT_TEXTS.values(), ids=EQUIVALENT_TEXTS)
def test_gives_the_same_records_as_a_clean_file(source, text):
    expected_records = source.read_records()
    source.write_text("shades.csv", text)

    assert source.read_records() == expected_records


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_names_the_fix_for_another_encoding(source, encoding):
    source.write_text("shades.csv", TEXT, encoding)

    [error] = source.read_errors()

    assert error.startswith("shades.csv, line ")
    assert 'as "CSV UTF-8"' in error


@pytest.mark.parametrize(("last_header", "last_cell"), [("", ""), (",notes", ",")])
def test_refuses_a_price_split_by_an_unquoted_decimal_comma(source, last_header, last_cell):
    source.write_text(
        "edges.csv",
        f"id,name,shape,radius,price{last_header}\n"
        f"a,A,round,6,900{last_cell}\n"
        f"b,B,round,6,1250,50{last_cell}\n",
    )

    [error] = source.read_errors()

    assert error.startswith("edges.csv, row 3: ")
    assert "quotation marks" in error


def test_refuses_an_unclosed_quote(source):
    source.write_text("shades.csv", f'{HEADER},notes\n{ROW},"new\n{ROW},\n')

    [error] = source.read_errors()

    assert error.startswith("shades.csv, row 2: invalid CSV")


def test_counts_title_and_empty_rows_in_a_row_number(source):
    source.write_text("shades.csv", f"Price list\n\n{TEXT.replace('1250.50', 'tbc')}")

    [error] = source.read_errors()

    assert error.startswith("shades.csv, row 4, column E (basePricePerM2): ")


def test_names_a_missing_column_and_the_unknown_headers(source):
    source.write_text("shades.csv", TEXT.replace("basePricePerM2", "Price (EUR)"))

    assert source.read_errors() == [
        'shades.csv, row 1: the column basePricePerM2 is missing. Unknown headers: "Price (EUR)".'
    ]


def test_refuses_two_headers_for_one_column(source):
    source.write_csv("shades", [build_shade_row(Price=900)])

    [error] = source.read_errors()

    assert '"basePricePerM2" and "Price" both mean basePricePerM2' in error


def test_refuses_a_file_without_a_header(source):
    source.write_text("shades.csv", ROW)

    [error] = source.read_errors()

    assert error.startswith("shades.csv: no header row")


def test_refuses_more_than_5000_rows(source):
    source.write_csv("shades", [build_shade_row(number) for number in range(5001)])

    assert source.read_errors() == ["shades.csv: the rows exceed the limit of 5,000."]
