import json

import pytest
from django.core.management import CommandError, call_command

from collection.tests.factories import build_shade_row, encode_image

pytestmark = pytest.mark.django_db


def export_bundle(output_directory, *arguments):
    call_command("export_collection", output_directory, *arguments)
    return json.loads((output_directory / "bundle.json").read_text(encoding="utf-8"))


def test_publish_prints_what_is_added_changed_and_discontinued(source, capsys):
    source.write_csv("shades", [build_shade_row(1, name="Ash"), build_shade_row(2, name="Bone")])
    source.publish()
    source.write_csv(
        "shades",
        [build_shade_row(1, name="Ash", basePricePerM2=900), build_shade_row(3, name="Clay")],
    )

    call_command("publish_collection", source.path)

    assert capsys.readouterr().out.splitlines() == [
        "shades: 1 added, 1 changed, 1 discontinued",
        "  added s3 (Clay)",
        "  changed s1 (Ash): basePricePerM2 1250.5 -> 900",
        "  discontinued s2 (Bone)",
        "sinks: 0 added, 0 changed, 0 discontinued",
        "edges: 0 added, 0 changed, 0 discontinued",
        "Published version 2.",
    ]


def test_publish_says_when_nothing_changed(source, capsys):
    source.publish()

    call_command("publish_collection", source.path)

    assert capsys.readouterr().out == "No changes: version 1 is current.\n"


def test_publish_names_the_version_that_a_dry_run_would_publish(source, capsys):
    call_command("publish_collection", source.path, "--dry-run")

    assert capsys.readouterr().out.endswith("Dry run: would publish version 1.\n")


def test_publish_fails_when_the_source_directory_is_missing(tmp_path):
    with pytest.raises(CommandError, match=r"Nothing was published.\n.*collection.toml is missing"):
        call_command("publish_collection", tmp_path / "missing")


def test_export_copies_each_image_under_the_name_in_the_bundle(source, tmp_path):
    source.publish()

    bundle = export_bundle(tmp_path / "output")

    file_name = bundle["imageFileNames"][bundle["shades"][0]["swatchUrl"]]
    assert (tmp_path / "output" / "images" / file_name).read_bytes() == encode_image()


def test_export_reuses_an_image_that_the_output_directory_has(source):
    source.publish()

    bundle = export_bundle(source.path)

    assert list(bundle["imageFileNames"].values()) == ["white.jpg"]
    assert [path.name for path in (source.path / "images").iterdir()] == ["white.jpg"]


def test_export_includes_the_image_of_a_discontinued_shade(source, tmp_path):
    source.publish()
    source.write_image("black.jpg", encode_image(color="black"))
    source.write_csv("shades", [build_shade_row(102, image="black.jpg")])
    source.publish()

    bundle = export_bundle(tmp_path / "output")

    assert set(bundle["imageFileNames"]) == {shade["swatchUrl"] for shade in bundle["shades"]}
    assert len(list((tmp_path / "output" / "images").iterdir())) == 2


@pytest.mark.parametrize(
    ("arguments", "expected_version", "expected_price"),
    [([], 2, 900), (["--collection-version=1"], 1, 1250.5)],
)
def test_export_writes_the_requested_or_latest_version(
    source, arguments, expected_version, expected_price
):
    source.publish()
    source.write_csv("shades", [build_shade_row(basePricePerM2=900)])
    source.publish()

    bundle = export_bundle(source.path, *arguments)

    assert bundle["manifest"]["version"] == expected_version
    assert bundle["shades"][0]["basePricePerM2"] == expected_price


def test_export_fails_before_the_first_publish(tmp_path):
    with pytest.raises(CommandError, match="No collection is published"):
        export_bundle(tmp_path)


def test_export_fails_for_an_unknown_version(source):
    source.publish()

    with pytest.raises(CommandError, match="Version 7 is not published; the latest is 1"):
        export_bundle(source.path, "--collection-version=7")
