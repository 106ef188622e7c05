"""Compares a source's records with those of the previous version."""

from dataclasses import dataclass

from collection.records import Record


@dataclass(frozen=True)
class RecordChanges:
    added: list[Record]
    changed: list[tuple[Record, Record]]
    discontinued: list[Record]


def append_discontinued_records(
    source_records: list[Record], previous_records: list[Record]
) -> list[Record]:
    source_ids = {record["id"] for record in source_records}
    return source_records + [
        {**record, "active": False} for record in previous_records if record["id"] not in source_ids
    ]


def compare_records(previous_records: list[Record], records: list[Record]) -> RecordChanges:
    previous_by_id = {record["id"]: record for record in previous_records}
    changes = RecordChanges(added=[], changed=[], discontinued=[])
    for record in records:
        previous_record = previous_by_id.get(record["id"])
        if previous_record is None:
            changes.added.append(record)
        elif previous_record["active"] and not record["active"]:
            changes.discontinued.append(record)
        elif previous_record != record:
            changes.changed.append((previous_record, record))
    return changes


def list_changed_fields(previous_record: Record, record: Record) -> list[str]:
    return [field for field, value in record.items() if previous_record.get(field) != value]
