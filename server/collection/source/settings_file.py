import re
import tomllib
from pathlib import Path

from collection.errors import CollectionError
from collection.source.files import read_text_file

SETTINGS_FILE_NAME = "collection.toml"


def read_settings(path: Path) -> tuple[str, bool]:
    """Return currency and is_sample."""
    if not path.is_file():
        raise CollectionError(f'{path} is missing. It needs a line such as: currency = "EUR"')
    try:
        settings = tomllib.loads(read_text_file(path))
    except tomllib.TOMLDecodeError as error:
        raise CollectionError(f"{path.name}: invalid TOML: {error}.") from error
    currency = settings.pop("currency", None)
    is_sample = settings.pop("is_sample", False)
    errors = [f"{path.name}: {key} is not one of: currency, is_sample." for key in settings]
    if not (isinstance(currency, str) and re.fullmatch("[A-Za-z]{3}", currency)):
        errors.append(f'{path.name}: currency must be an ISO code such as "EUR", got {currency!r}.')
    if not isinstance(is_sample, bool):
        errors.append(f"{path.name}: is_sample must be true or false, got {is_sample!r}.")
    if errors:
        raise CollectionError(*errors)
    return currency.upper(), is_sample
