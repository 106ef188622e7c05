import secrets
import subprocess
import sys

from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://127.0.0.1:1",
    "EMAIL_URL": "smtp+tls://127.0.0.1:1",
    "EMAIL_FROM_ADDRESS": "drawings@example.com",
    "DATA_DIRECTORY": "unused",
}


def run_deploy_check(variables):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        command, cwd=settings.SERVER_DIRECTORY, env=variables, capture_output=True, text=True
    )


def test_deploy_check_is_clean_with_only_the_required_variables():
    result = run_deploy_check(REQUIRED_VARIABLES)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


def test_refuses_to_start_without_a_secret_key():
    variables = {name: value for name, value in REQUIRED_VARIABLES.items() if name != "SECRET_KEY"}

    result = run_deploy_check(variables)

    assert "Set the SECRET_KEY environment variable" in result.stderr


def test_refuses_to_start_with_a_display_name_in_the_from_address():
    variables = {**REQUIRED_VARIABLES, "EMAIL_FROM_ADDRESS": "Vanitone <drawings@example.com>"}

    result = run_deploy_check(variables)

    assert "EMAIL_FROM_ADDRESS must be one address without a name" in result.stderr
