"""When one of these fails, publish collection/ and export it again (docs/collection.md)."""

import json

import pytest

from collection.records import RECORD_KINDS, build_image_file, list_image_urls
from collection.source.directory import read_source
from collection.tests.factories import SAMPLE_DIRECTORY


@pytest.fixture(scope="module")
def bundle():
    return json.loads((SAMPLE_DIRECTORY / "bundle.json").read_text(encoding="utf-8"))


@pytest.fixture(scope="module")
def sample_source():
    return read_source(SAMPLE_DIRECTORY)


def test_the_source_files_are_valid(sample_source):
    assert sample_source.errors == []


@pytest.mark.parametrize("kind", RECORD_KINDS)
def test_the_active_records_equal_the_source_files(bundle, sample_source, kind):
    assert [record for record in bundle[kind] if record["active"]] == sample_source.records[kind]


def test_the_manifest_has_the_source_settings(bundle, sample_source):
    assert bundle["manifest"]["currency"] == sample_source.currency
    assert bundle["manifest"]["isSample"] == sample_source.is_sample


def test_each_image_url_names_a_file_with_that_content(bundle):
    urls = list_image_urls(bundle)

    paths = [SAMPLE_DIRECTORY / "images" / bundle["imageFileNames"][url] for url in urls]

    assert [build_image_file(path.read_bytes()).url for path in paths] == urls
