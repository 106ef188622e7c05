"""When one of these fails, export the bundle again (docs/collection.md)."""

import json

import pytest

from collection.records import RECORD_KINDS, build_image_file, list_image_urls
from collection.source.directory import read_source
from local_stack.processes import REPOSITORY_ROOT

COLLECTION_DIRECTORY = REPOSITORY_ROOT / "collection"


@pytest.fixture(scope="module")
def bundle():
    return json.loads((COLLECTION_DIRECTORY / "bundle.json").read_text(encoding="utf-8"))


@pytest.fixture(scope="module")
def bundled_source():
    return read_source(COLLECTION_DIRECTORY)


def test_the_source_files_are_valid(bundled_source):
    assert bundled_source.errors == []


@pytest.mark.parametrize("kind", RECORD_KINDS)
def test_the_active_records_equal_the_source_files(bundle, bundled_source, kind):
    assert [record for record in bundle[kind] if record["active"]] == bundled_source.records[kind]


def test_the_manifest_has_the_source_settings(bundle, bundled_source):
    assert bundle["manifest"]["currency"] == bundled_source.currency
    assert bundle["manifest"]["isSample"] == bundled_source.is_sample


def test_each_image_url_names_a_file_with_that_content(bundle):
    urls = list_image_urls(bundle)

    paths = [COLLECTION_DIRECTORY / "images" / bundle["imageFileNames"][url] for url in urls]

    assert [build_image_file(path.read_bytes()).url for path in paths] == urls
