import json
from types import SimpleNamespace

import pytest

from collection import manifest
from collection.tests.factories import build_shade_row

pytestmark = pytest.mark.django_db

MANIFEST_PATH = "/collection/manifest"


@pytest.fixture(autouse=True)
def clock(monkeypatch):
    """Replaces the cache's clock with one that only a test advances."""
    fake_clock = SimpleNamespace(seconds=0)
    monkeypatch.setattr(manifest, "time", SimpleNamespace(monotonic=lambda: fake_clock.seconds))
    manifest.load_manifest.cache_clear()
    return fake_clock


def test_answers_404_before_the_first_publish(client):
    response = client.get(MANIFEST_PATH)

    assert (response.status_code, response.json()["error"]["code"]) == (404, "not_found")


def test_describes_the_published_version(client, source):
    source.publish()

    body = client.get(MANIFEST_PATH).json()

    assert (body["version"], body["currency"], body["isSample"]) == (1, "USD", False)


@pytest.mark.parametrize("kind", ["shades", "sinks", "edges"])
def test_links_to_a_record_file_that_the_server_serves(client, source, kind):
    source.publish()

    response = client.get(client.get(MANIFEST_PATH).json()[f"{kind}Url"])

    assert json.loads(response.getvalue()) == source.read_records()[kind]


def test_answers_304_for_the_current_etag(client, source):
    source.publish()
    etag = client.get(MANIFEST_PATH)["ETag"]

    response = client.get(MANIFEST_PATH, headers={"If-None-Match": etag})

    assert response.status_code == 304


def test_shows_a_new_version_after_one_second(client, source, clock):
    source.publish()
    etag = client.get(MANIFEST_PATH)["ETag"]
    source.write_csv("shades", [build_shade_row(basePricePerM2=900)])
    source.publish()
    clock.seconds += 1

    response = client.get(MANIFEST_PATH, headers={"If-None-Match": etag})

    assert response.json()["version"] == 2


def test_makes_one_query_for_the_requests_of_one_second(client, source, django_assert_num_queries):
    source.publish()

    with django_assert_num_queries(1):
        for _ in range(5):
            client.get(MANIFEST_PATH)


def test_answers_a_failed_precondition_in_the_error_shape(client, source):
    source.publish()

    response = client.get(MANIFEST_PATH, headers={"If-Match": '"other"'})

    assert (response.status_code, response.json()["error"]["code"]) == (412, "precondition_failed")
