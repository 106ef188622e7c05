import io

import pytest
from django.conf import settings
from django.core.management import call_command


def test_openapi_file_matches_the_views():
    output = io.StringIO()

    call_command("spectacular", "--validate", "--fail-on-warn", stdout=output)

    committed = (settings.SERVER_DIRECTORY / "openapi.yaml").read_text()
    assert output.getvalue() == committed, "Run `manage.py spectacular --file openapi.yaml`."


@pytest.mark.django_db
def test_migrations_match_the_models():
    output = io.StringIO()

    call_command("makemigrations", "--check", stdout=output)

    assert "No changes detected" in output.getvalue()
