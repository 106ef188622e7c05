"""The published form of a collection: JSON records, and files named after their content."""

import hashlib
import json
from dataclasses import dataclass
from typing import Literal

from django.core.files.storage import default_storage

MAX_RECORD_COUNT = 5000
IMAGE_DIRECTORY = "collection/images"
RECORD_DIRECTORY = "collection/records"

SINK_MOUNTS = ("under", "vessel")
SINK_SHAPES = ("rectangle", "oval")
EDGE_SHAPES = ("square", "round", "bevel", "bullnose", "ogee", "cove")

RecordKind = Literal["shades", "sinks", "edges"]
RECORD_KINDS: tuple[RecordKind, ...] = ("shades", "sinks", "edges")

Record = dict[str, str | int | float | bool | list[str] | None]
RecordsByKind = dict[RecordKind, list[Record]]


@dataclass(frozen=True)
class MediaFile:
    storage_name: str
    content: bytes

    @property
    def url(self) -> str:
        return default_storage.url(self.storage_name)


def hash_content(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()[:20]


def build_image_file(jpeg_content: bytes) -> MediaFile:
    return MediaFile(f"{IMAGE_DIRECTORY}/{hash_content(jpeg_content)}.jpg", jpeg_content)


def build_record_file(kind: RecordKind, records: list[Record]) -> MediaFile:
    # PostgreSQL's jsonb reorders keys; sorting gives equal records the same file name.
    content = json.dumps(
        records, ensure_ascii=False, separators=(",", ":"), sort_keys=True
    ).encode()
    return MediaFile(f"{RECORD_DIRECTORY}/{kind}-{hash_content(content)}.json", content)


def list_image_urls(records_by_kind: RecordsByKind) -> list[str]:
    urls = (
        record.get("swatchUrl") or record.get("imageUrl")
        for kind in RECORD_KINDS
        for record in records_by_kind[kind]
    )
    return sorted({url for url in urls if isinstance(url, str)})
