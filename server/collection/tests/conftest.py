import pytest

from collection.tests.factories import SourceDirectory


@pytest.fixture
def source(tmp_path):
    return SourceDirectory(tmp_path / "source")
