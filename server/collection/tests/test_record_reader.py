import pytest

from collection.records import build_image_file
from collection.tests.factories import (
    build_edge_row,
    build_shade_row,
    build_sink_row,
    encode_image,
    omit_column,
)

NO_CUTOUT = {"cutoutWidthMm": "", "cutoutDepthMm": "", "cutoutRadiusMm": ""}


def test_reads_a_shade_with_its_derived_fields(source):
    assert source.read_records()["shades"] == [
        {
            "id": "s101",
            "articleCode": "AC-101",
            "name": "Crème Brûlée",
            "group": "White",
            "swatchUrl": build_image_file(encode_image()).url,
            "colorHex": "#ffffff",
            "textureWidthMm": 600,
            "textureHeightMm": 300,
            "basePricePerM2": 1250.5,
            "active": True,
        }
    ]


def test_gives_a_group_its_most_common_spelling(source):
    groups = ["veined", "Veined", "Veined", "VEINED."]
    source.write_csv(
        "shades", [build_shade_row(number, group=group) for number, group in enumerate(groups)]
    )

    assert {shade["group"] for shade in source.read_records()["shades"]} == {"Veined"}


def test_uses_the_article_code_as_the_id_without_an_id_column(source):
    source.write_csv("shades", [omit_column(build_shade_row(), "id")])

    assert source.read_records()["shades"][0]["id"] == "AC-101"


def test_reports_a_duplicate_article_code_once_without_an_id_column(source):
    source.write_csv("shades", [omit_column(build_shade_row(), "id")] * 2)

    assert source.read_errors() == [
        'shades.csv, row 3, column A (articleCode): "AC-101" is already used in row 2.'
    ]


def test_puts_every_shade_in_one_group_without_a_group_column(source):
    source.write_csv("shades", [omit_column(build_shade_row(), "group")])

    assert source.read_records()["shades"][0]["group"] == "Solid surface"


@pytest.mark.parametrize("column_name", ["id", "group"])
def test_refuses_an_empty_cell_in_an_id_or_group_column(source, column_name):
    source.write_csv("shades", [build_shade_row(**{column_name: ""})])

    [error] = source.read_errors()

    assert error.endswith(f"({column_name}): a value is required.")


def test_reads_a_sink(source):
    assert source.read_records()["sinks"] == [
        {**build_sink_row(), "mounts": ["under"], "imageUrl": None, "active": True}
    ]


def test_reads_an_edge_with_an_image(source):
    source.write_csv("edges", [build_edge_row(image="white.jpg")])

    assert source.read_records()["edges"] == [
        {**build_edge_row(), "imageUrl": build_image_file(encode_image()).url, "active": True}
    ]


@pytest.mark.parametrize("text", ["under+vessel", "Vessel, Undermount", "under or vessel", "Both"])
def test_reads_both_mounts_in_one_order(source, text):
    source.write_csv("sinks", [build_sink_row(mounts=text)])

    assert source.read_records()["sinks"][0]["mounts"] == ["under", "vessel"]


def test_gives_a_vessel_a_cutout_of_zero(source):
    source.write_csv("sinks", [build_sink_row(mounts="vessel", **NO_CUTOUT)])

    [sink] = source.read_records()["sinks"]

    assert [sink[name] for name in NO_CUTOUT] == [0, 0, 0]


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"cutoutWidthMm": 501}, "(cutoutWidthMm): 501 exceeds widthMm, which is 500."),
        ({"cutoutDepthMm": 345}, "(cutoutDepthMm): 345 exceeds depthMm, which is 344."),
        ({"cutoutRadiusMm": 151}, "(cutoutRadiusMm): 151 exceeds half"),
        ({"cutoutWidthMm": ""}, "(cutoutWidthMm): a value is required."),
        ({"mounts": "vessel", **NO_CUTOUT, "cutoutWidthMm": 456}, "a vessel has no cutout."),
        ({"mounts": "inset"}, '(mounts): "inset" is not one of: under, vessel.'),
        ({"shape": "heart"}, '(shape): "heart" is not one of: rectangle, oval.'),
        ({"widthMm": 50}, '(widthMm): "50" is 50 mm, outside the range of 100 to 3000 mm.'),
        ({"price": ""}, "(price): a value is required."),
        ({"name": "x" * 121}, "(name): 121 characters exceed the limit of 120."),
        ({"name": "Linea\x00"}, "contains a control or replacement character"),
    ],
)
def test_refuses_an_invalid_sink(source, overrides, expected_error):
    source.write_csv("sinks", [build_sink_row(**overrides)])

    [error] = source.read_errors()

    assert expected_error in error


def test_gives_a_square_edge_without_a_radius_a_radius_of_zero(source):
    source.write_csv("edges", [build_edge_row(shape="square", radiusMm="")])

    assert source.read_records()["edges"][0]["radiusMm"] == 0


def test_requires_the_radius_of_a_round_edge(source):
    source.write_csv("edges", [build_edge_row(radiusMm="")])

    assert source.read_errors() == ["edges.csv, row 2, column D (radiusMm): a value is required."]


@pytest.mark.parametrize("duplicate", [{"id": "s101"}, {"articleCode": "ac-101"}])
def test_refuses_a_duplicate_id_or_article_code(source, duplicate):
    source.write_csv("shades", [build_shade_row(101), build_shade_row(102, **duplicate)])

    [error] = source.read_errors()

    assert error.endswith("is already used in row 2.")
