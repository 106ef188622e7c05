import pytest


@pytest.fixture(autouse=True)
def data_directory(settings, tmp_path):
    """Gives each test an empty MEDIA_ROOT and attachment store."""
    directory = tmp_path / "data"
    settings.MEDIA_ROOT = directory / "media"
    attachments = settings.STORAGES["attachments"]
    options = {**attachments["OPTIONS"], "location": directory / "attachments"}
    settings.STORAGES = {**settings.STORAGES, "attachments": {**attachments, "OPTIONS": options}}
    return directory
