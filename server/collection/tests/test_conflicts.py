import pytest

from collection.tests.factories import build_shade_row, build_sink_row, read_published_records

pytestmark = pytest.mark.django_db


def test_refuses_a_change_of_currency(source):
    source.publish()
    source.write_text("collection.toml", 'currency = "EUR"')

    [error] = source.publish_expecting_errors()

    assert "currency cannot change from USD to EUR" in error


@pytest.mark.parametrize("change", [{"widthMm": 520}, {"mounts": "both"}, {"shape": "oval"}])
def test_refuses_a_change_of_sink_geometry(source, change):
    source.publish()
    source.write_csv("sinks", [build_sink_row(**change)])

    [error] = source.publish_expecting_errors()

    assert error.startswith("sinks.csv, row 2, column ")
    assert f"{next(iter(change))} of sink linea cannot change" in error


def test_refuses_new_geometry_under_the_id_of_a_discontinued_sink(source):
    source.publish()
    source.write_csv("sinks", [build_sink_row(id="other")])
    source.publish()
    source.write_csv("sinks", [build_sink_row(heightMm=150)])

    [error] = source.publish_expecting_errors()

    assert "cannot change from 140 to 150" in error


def test_refuses_ids_that_were_renumbered(source):
    source.write_csv("shades", [build_shade_row(101, id=1), build_shade_row(102, id=2)])
    source.publish()
    source.write_csv("shades", [build_shade_row(102, id=1), build_shade_row(101, id=2)])

    errors = source.publish_expecting_errors()

    assert errors[0].startswith(
        "shades.csv, row 2, column A (id): the id of shade AC-102 cannot change from 2 to 1"
    )


def test_accepts_a_new_article_code_under_the_same_id(source):
    source.publish()
    source.write_csv("shades", [build_shade_row(articleCode="AC-101-B")])

    source.publish()

    assert read_published_records("shades", version=2)[0]["articleCode"] == "AC-101-B"


def test_accepts_the_article_code_of_a_discontinued_shade_for_a_new_one(source):
    source.publish_shades(101)
    source.publish_shades(102)
    source.write_csv("shades", [build_shade_row(103, articleCode="AC-101")])

    assert source.publish().version == 3


def test_accepts_a_new_name_and_price_for_a_sink(source):
    source.publish()
    source.write_csv("sinks", [build_sink_row(name="Linea II", price=10)])

    source.publish()

    [sink] = read_published_records("sinks", version=2)
    assert (sink["name"], sink["price"]) == ("Linea II", 10)
