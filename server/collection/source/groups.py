import unicodedata
from collections import Counter

from collection.records import Record


def unify_group_spellings(shades: list[Record]) -> None:
    """Give "Veined" and "veined" their most common spelling, so that the app shows one filter."""
    spellings_by_key: dict[str, str] = {}
    for group, _ in Counter(str(shade["group"]) for shade in shades).most_common():
        spellings_by_key.setdefault(build_group_key(group), group)
    for shade in shades:
        shade["group"] = spellings_by_key[build_group_key(str(shade["group"]))]


def build_group_key(group: str) -> str:
    # normalize_keyword would merge the groups "A" and "A+".
    return unicodedata.normalize("NFKC", group).casefold().removesuffix(".")
