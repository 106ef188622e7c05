import shutil
from concurrent.futures import ThreadPoolExecutor

import pytest
from django.core.files.storage import default_storage
from django.db import connection

from collection.models import CollectionVersion
from collection.records import build_image_file, list_image_urls
from collection.serializers import EdgeProfileSerializer, ShadeSerializer, SinkModelSerializer
from collection.tests.factories import (
    SourceDirectory,
    build_shade_row,
    build_sink_row,
    encode_image,
    read_published_records,
)

pytestmark = pytest.mark.django_db


def list_versions():
    return list(CollectionVersion.objects.values_list("version", flat=True))


@pytest.mark.parametrize(
    ("kind", "serializer_class"),
    [("shades", ShadeSerializer), ("sinks", SinkModelSerializer), ("edges", EdgeProfileSerializer)],
)
def test_a_record_file_matches_its_openapi_schema(source, kind, serializer_class):
    source.publish()

    [record] = read_published_records(kind, version=1)

    assert serializer_class().run_validation(record) == record


def test_publishes_no_version_when_nothing_changed(source):
    source.publish()

    source.publish()

    assert list_versions() == [1]


def test_publishes_a_version_when_only_is_sample_changed(source):
    source.publish()
    source.write_text("collection.toml", 'currency = "USD"\nis_sample = true')

    source.publish()

    assert CollectionVersion.objects.get(version=2).is_sample


def test_a_new_version_leaves_the_previous_one_unchanged(source):
    source.publish()
    source.write_csv("shades", [build_shade_row(basePricePerM2=900)])

    source.publish()

    prices = [read_published_records("shades", version)[0]["basePricePerM2"] for version in (1, 2)]
    assert prices == [1250.5, 900]


def test_a_price_change_keeps_every_image_url(source):
    source.publish()
    source.write_csv("shades", [build_shade_row(basePricePerM2=900)])

    source.publish()

    first, second = CollectionVersion.objects.all()
    assert list_image_urls(second.records) == list_image_urls(first.records)


def test_lists_a_discontinued_record_last_in_every_later_version(source):
    source.publish_shades(101)
    source.publish_shades(103)

    source.publish_shades(103, 102)

    shades = read_published_records("shades", version=3)
    assert [shade["id"] for shade in shades] == ["s103", "s102", "s101"]


def test_keeps_the_data_of_a_discontinued_record_in_every_later_version(source):
    source.publish_shades(101)
    source.publish_shades(103)

    source.publish_shades(103, 102)

    [original] = read_published_records("shades", version=1)
    assert {**original, "active": False} in read_published_records("shades", version=3)


def test_reactivates_a_discontinued_record_that_returns(source):
    source.publish_shades(101)
    source.publish_shades(102)

    source.publish_shades(101, 102)

    assert [shade["active"] for shade in read_published_records("shades", 3)] == [True, True]


def test_publishes_unchanged_records_under_a_requested_version(source):
    source.publish()

    source.publish(requested_version=8)

    assert list_versions() == [1, 8]


def test_refuses_a_requested_version_that_is_not_higher_than_the_latest(source):
    source.publish()

    [error] = source.publish_expecting_errors(requested_version=1)

    assert error == "--collection-version must be at least 2, got 1."


def test_counts_discontinued_records_towards_the_limit(source):
    source.publish()
    source.write_csv("shades", [build_shade_row(number) for number in range(1000, 6000)])

    [error] = source.publish_expecting_errors()

    assert error.startswith("shades: 5,001 records, discontinued ones included, exceed")


def test_writes_nothing_when_one_row_is_invalid(source, settings):
    source.write_csv("sinks", [build_sink_row(price="")])

    source.publish_expecting_errors()

    assert (list_versions(), settings.MEDIA_ROOT.exists()) == ([], False)


def test_a_dry_run_writes_nothing(source, settings):
    source.publish(dry_run=True)

    assert (list_versions(), settings.MEDIA_ROOT.exists()) == ([], False)


def test_publishes_no_version_when_a_file_cannot_be_written(source, settings):
    (settings.MEDIA_ROOT / "collection").mkdir(parents=True)
    (settings.MEDIA_ROOT / "collection" / "records").write_text("not a directory")

    with pytest.raises(OSError, match="records"):
        source.publish()

    assert list_versions() == []


def test_replaces_a_file_truncated_by_an_interrupted_publish(source, settings):
    image_file = build_image_file(encode_image())
    image_path = settings.MEDIA_ROOT / image_file.storage_name
    image_path.parent.mkdir(parents=True)
    image_path.write_bytes(image_file.content[:100])

    source.publish()

    assert image_path.read_bytes() == image_file.content


def test_restores_the_lost_files_of_the_current_version(source, settings):
    source.publish()
    shutil.rmtree(settings.MEDIA_ROOT)

    source.publish()

    assert default_storage.exists(CollectionVersion.objects.get().shades_file.name)


@pytest.mark.django_db(transaction=True)
def test_concurrent_publishes_each_build_on_the_previous_version(tmp_path):
    def publish_shade(number):
        source = SourceDirectory(tmp_path / f"source-{number}")
        try:
            return source.publish_shades(number).version
        finally:
            connection.close()

    with ThreadPoolExecutor(4) as executor:
        versions = list(executor.map(publish_shade, range(4)))

    assert sorted(versions) == [1, 2, 3, 4]
    assert len(read_published_records("shades", version=4)) == 4
