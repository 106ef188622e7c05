from pathlib import Path

from collection.errors import CollectionError

MAX_TABLE_FILE_BYTES = 10 * 1024 * 1024


def check_file_size(path: Path) -> None:
    if path.stat().st_size > MAX_TABLE_FILE_BYTES:
        raise CollectionError(f"{path.name}: the file exceeds the limit of 10 MB.")


def read_text_file(path: Path) -> str:
    check_file_size(path)
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise CollectionError(
            f"{path.name}, line {line_number}: the text is not UTF-8. Save the file with the "
            'UTF-8 encoding (in Excel, as "CSV UTF-8").'
        ) from error
