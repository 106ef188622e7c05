from unittest.mock import patch

import pytest
from django.db import OperationalError, connection

pytestmark = pytest.mark.django_db


def test_reports_a_reachable_database_and_broker(client):
    response = client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"database": True, "broker": True}


def test_returns_503_when_the_database_is_unreachable(client):
    with patch.object(connection, "cursor", side_effect=OperationalError):
        response = client.get("/health")

    assert response.status_code == 503
    assert response.json()["error"]["message"] == "The server cannot reach its database."
