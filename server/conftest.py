import pytest

from collection.tests.factories import SourceDirectory
from local_stack.processes import LOOPBACK
from local_stack.smtp_server import RecordingSmtpServer


@pytest.fixture(autouse=True)
def data_directory(settings, tmp_path):
    """Gives each test an empty MEDIA_ROOT and attachment store."""
    directory = tmp_path / "data"
    settings.MEDIA_ROOT = directory / "media"
    attachments = settings.STORAGES["attachments"]
    options = {**attachments["OPTIONS"], "location": directory / "attachments"}
    settings.STORAGES = {**settings.STORAGES, "attachments": {**attachments, "OPTIONS": options}}
    return directory


@pytest.fixture
def source(tmp_path):
    return SourceDirectory(tmp_path / "collection")


@pytest.fixture
def smtp_server(settings):
    """A real SMTP server that django.core.mail sends to."""
    server = RecordingSmtpServer()
    server.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = LOOPBACK, server.port
    yield server
    server.stop()
