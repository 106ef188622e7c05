import time
from dataclasses import dataclass
from functools import lru_cache

from django.utils.http import quote_etag
from rest_framework.renderers import JSONRenderer

from collection.models import CollectionVersion
from collection.records import hash_content
from collection.serializers import ManifestSerializer


@dataclass(frozen=True)
class RenderedManifest:
    content: bytes
    etag: str


def get_current_manifest() -> RenderedManifest | None:
    """Return the latest version's manifest, at most one second old, or None if there is none.

    A publish runs in another process and cannot invalidate this one's cache, so the cache key is
    the current second.
    """
    return load_manifest(cache_key=int(time.monotonic()))


@lru_cache(maxsize=1)
def load_manifest(cache_key: int) -> RenderedManifest | None:
    latest_version = CollectionVersion.objects.defer("records").last()
    if latest_version is None:
        return None
    content = JSONRenderer().render(ManifestSerializer(latest_version).data)
    return RenderedManifest(content, quote_etag(hash_content(content)))
