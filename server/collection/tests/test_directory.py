import pytest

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

    assert source.read_warnings() == ['shades.csv: ignored the column "Stock".']


@pytest.mark.parametrize("text", ["false", "FALSE", "No", "0"])
def test_leaves_out_an_inactive_row(source, text):
    inactive_row = build_shade_row(102, basePricePerM2="", active=text)
    source.write_csv("shades", [build_shade_row(101, active="yes"), inactive_row])

    assert [shade["id"] for shade in source.read_records()["shades"]] == ["s101"]


@pytest.mark.parametrize("text", ["", "soon"])
def test_refuses_an_active_cell_that_is_neither_yes_nor_no(source, text):
    source.write_csv("shades", [build_shade_row(active=text)])

    [error] = source.read_errors()

    assert error.startswith("shades.csv, row 2, column G (active): ")


def test_refuses_a_collection_whose_edges_are_all_inactive(source):
    source.write_csv("edges", [build_edge_row(active="no")])

    assert source.read_errors() == ["edges.csv: at least one active row is required."]


def test_ignores_the_case_of_a_table_file_name(source):
    (source.path / "shades.csv").rename(source.path / "Shades.CSV")

    assert len(source.read_records()["shades"]) == 1


def test_names_a_missing_table(source):
    (source.path / "edges.csv").unlink()

    [error] = source.read_errors()

    assert "expected either edges.csv or one XLSX workbook" in error


def test_refuses_a_collection_without_shades(source):
    source.write_text("shades.csv", ",".join(build_shade_row()))

    assert source.read_errors() == ["shades.csv: at least one active row is required."]


def test_accepts_a_collection_without_sinks(source):
    source.write_text("sinks.csv", ",".join(build_sink_row()))

    assert source.read_records()["sinks"] == []
