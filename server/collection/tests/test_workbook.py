from datetime import date
from zipfile import ZipFile

import pytest

from collection.tests.factories import build_shade_row

PRICE_LOCATION = "prices.xlsx, sheet shades, row 2, column E (basePricePerM2)"


def save_formula_result(workbook_path, result, data_type="n"):
    """Store a result beside each formula, as a spreadsheet program does and openpyxl does not."""
    with ZipFile(workbook_path) as archive:
        members = {name: archive.read(name).decode() for name in archive.namelist()}
    with ZipFile(workbook_path, "w") as archive:
        for name, xml in members.items():
            xml = xml.replace("><f>", f' t="{data_type}"><f>')
            archive.writestr(name, xml.replace("</f><v />", f"</f><v>{result}</v>"))


def test_gives_the_same_records_as_csv_files(source):
    expected_records = source.read_records()
    source.replace_csv_with_workbook()

    assert source.read_records() == expected_records


def test_ignores_the_case_and_spacing_of_sheet_names(source):
    expected_records = source.read_records()
    source.replace_csv_with_workbook(sheet_names=("Shades", "SINKS ", " Edges"))

    assert source.read_records() == expected_records


def test_ignores_the_lock_file_of_an_open_workbook(source):
    source.replace_csv_with_workbook()
    source.write_text("~$prices.xlsx", "lock")

    assert source.read_errors() == []


def test_reads_a_numeric_id_without_decimals(source):
    source.replace_csv_with_workbook(build_shade_row(id=101.0))

    assert source.read_records()["shades"][0]["id"] == "101"


def test_reads_the_saved_result_of_a_formula_without_binary_rounding_error(source):
    source.replace_csv_with_workbook(build_shade_row(basePricePerM2="=5000*1.07"))
    save_formula_result(source.path / "prices.xlsx", "5350.0000000000009")

    assert source.read_records()["shades"][0]["basePricePerM2"] == 5350


def test_refuses_a_formula_whose_saved_result_is_zero(source):
    source.replace_csv_with_workbook(build_shade_row(basePricePerM2="=5000*1.07"))
    save_formula_result(source.path / "prices.xlsx", "0")

    [error] = source.read_errors()

    assert error.startswith(f"{PRICE_LOCATION}: the formula's saved result is 0")


def test_treats_a_formula_that_gives_empty_text_as_an_empty_cell(source):
    source.replace_csv_with_workbook(build_shade_row(textureWidthMm='=""'))
    save_formula_result(source.path / "prices.xlsx", "", data_type="str")

    assert source.read_records()["shades"][0]["textureWidthMm"] == 600


@pytest.mark.parametrize(
    ("price_cell", "expected_message"),
    [
        ("=5000*1.07", "the formula has no saved result"),
        ("#REF!", "the cell holds the error #REF!"),
        (date(2027, 5, 12), "is a date or a time"),
        (True, '"TRUE" is not a price'),
        (1.234, "has more than two decimals"),
        (-5, "outside the price range"),
    ],
)
def test_refuses_a_cell_that_is_not_a_price(source, price_cell, expected_message):
    source.replace_csv_with_workbook(build_shade_row(basePricePerM2=price_cell))

    [error] = source.read_errors()

    assert error.startswith(PRICE_LOCATION)
    assert expected_message in error


def test_accepts_an_unreadable_cell_in_an_ignored_column(source):
    source.replace_csv_with_workbook(build_shade_row(Launched=date(2027, 5, 12)))

    assert source.read_errors() == []


def test_names_a_missing_sheet(source):
    source.replace_csv_with_workbook(sheet_names=("shades", "sinks"))

    [error] = source.read_errors()

    assert error.startswith('prices.xlsx: expected one sheet named "edges"')


def test_reports_a_damaged_workbook_once(source):
    source.replace_csv_with_workbook()
    source.write_text("prices.xlsx", "not a workbook")

    [error] = source.read_errors()

    assert error.startswith("prices.xlsx: not a readable XLSX workbook")


def test_refuses_a_table_that_is_both_a_csv_file_and_a_sheet(source):
    source.replace_csv_with_workbook()
    source.write_csv("shades", [build_shade_row()])

    [error] = source.read_errors()

    assert error.endswith("found prices.xlsx, shades.csv.")


def test_keeps_the_leading_zeros_that_a_number_format_shows(source):
    source.replace_csv_with_workbook(build_shade_row(articleCode=7), shade_formats={"B2": "0000"})

    assert source.read_records()["shades"][0]["articleCode"] == "0007"


@pytest.mark.parametrize(("value", "number_format"), [(101, '"AC-"000'), (101.1, "0.00")])
def test_refuses_an_article_code_that_its_number_format_changes(source, value, number_format):
    shade = build_shade_row(articleCode=value)
    source.replace_csv_with_workbook(shade, shade_formats={"B2": number_format})

    [error] = source.read_errors()

    assert f"(articleCode): the number {value} has the format {number_format}" in error


@pytest.mark.parametrize("number_format", ["[$$-409]#,##0.00", "#,##0.000", "#,##0 [$USD]"])
def test_reads_a_formatted_price_at_its_value(source, number_format):
    source.replace_csv_with_workbook(shade_formats={"E2": number_format})

    assert source.read_records()["shades"][0]["basePricePerM2"] == 1250.5


@pytest.mark.parametrize("number_format", ["#,##0.00 [$€-407]", '"£"#,##0', "#,##0 [$CHF]"])
def test_refuses_a_price_formatted_in_another_currency(source, number_format):
    source.replace_csv_with_workbook(shade_formats={"E2": number_format})

    [error] = source.read_errors()

    assert error.startswith(PRICE_LOCATION)
    assert "the collection's currency is USD" in error


def test_reads_a_boolean_cell_in_the_active_column(source):
    source.replace_csv_with_workbook(build_shade_row(active=True))

    assert len(source.read_records()["shades"]) == 1
