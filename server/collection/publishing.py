from dataclasses import dataclass
from pathlib import Path

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import connection, transaction

from collection.changes import RecordChanges, append_discontinued_records, compare_records
from collection.conflicts import find_conflicts
from collection.errors import CollectionError
from collection.models import CollectionVersion
from collection.records import (
    MAX_RECORD_COUNT,
    RECORD_KINDS,
    MediaFile,
    RecordKind,
    RecordsByKind,
    build_record_file,
)
from collection.source.directory import Source, read_source


@dataclass(frozen=True)
class PublishResult:
    version: int
    is_new_version: bool
    changes: dict[RecordKind, RecordChanges]
    warnings: list[str]


def publish_collection(
    source_directory: Path, *, dry_run: bool = False, requested_version: int | None = None
) -> PublishResult:
    """Publish source_directory as the next version, unless it equals the latest one.

    With requested_version, a version of that number is published even if nothing changed.
    Raises CollectionError with every error found, in which case nothing is written.
    """
    source = read_source(source_directory)
    with transaction.atomic():
        lock_versions()
        previous = CollectionVersion.objects.last()
        previous_records = previous.records if previous else {kind: [] for kind in RECORD_KINDS}
        records = {
            kind: append_discontinued_records(source.records[kind], previous_records[kind])
            for kind in RECORD_KINDS
        }
        errors = source.errors + (find_conflicts(source, previous) if previous else [])
        if errors := errors or find_excess_records(records):
            raise CollectionError(*errors)

        latest_version = previous.version if previous else 0
        has_changes = records != previous_records or (
            previous is not None and source.is_sample != previous.is_sample
        )
        version = choose_version(latest_version, requested_version, has_changes=has_changes)
        if not dry_run:
            save_version(version, source, records)

    changes = {kind: compare_records(previous_records[kind], records[kind]) for kind in records}
    return PublishResult(version, version > latest_version, changes, source.warnings)


def choose_version(latest_version: int, requested_version: int | None, *, has_changes: bool) -> int:
    if requested_version is None:
        return latest_version + 1 if has_changes else latest_version
    if requested_version <= latest_version:
        raise CollectionError(
            f"--collection-version must be at least {latest_version + 1}, got {requested_version}."
        )
    return requested_version


def lock_versions() -> None:
    """Make concurrent publishes run one after the other. Manifest reads are not blocked.

    select_for_update() would lock nothing before the first version exists.
    """
    with connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {CollectionVersion._meta.db_table} IN EXCLUSIVE MODE")


def find_excess_records(records: RecordsByKind) -> list[str]:
    return [
        f"{kind}: {len(records[kind]):,} records, discontinued ones included, exceed the limit "
        f"of {MAX_RECORD_COUNT:,}."
        for kind in RECORD_KINDS
        if len(records[kind]) > MAX_RECORD_COUNT
    ]


def save_version(version: int, source: Source, records: RecordsByKind) -> None:
    """Write the files that storage lacks, then the row that makes them visible.

    For an existing version this only restores files, such as after the loss of the media volume.
    """
    record_files = {kind: build_record_file(kind, records[kind]) for kind in RECORD_KINDS}
    for media_file in [*source.image_files, *record_files.values()]:
        save_media_file(media_file)
    CollectionVersion.objects.get_or_create(
        version=version,
        defaults={
            "currency": source.currency,
            "is_sample": source.is_sample,
            "records": records,
            "shades_file": record_files["shades"].storage_name,
            "sinks_file": record_files["sinks"].storage_name,
            "edges_file": record_files["edges"].storage_name,
        },
    )


def save_media_file(media_file: MediaFile) -> None:
    name = media_file.storage_name
    if default_storage.exists(name):
        if default_storage.size(name) == len(media_file.content):
            return
        # A publish was killed while writing this file.
        default_storage.delete(name)
    default_storage.save(name, ContentFile(media_file.content))
