from unittest.mock import patch

from django.test import Client


def test_unknown_path_returns_a_json_404(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {
        "error": {"code": "not_found", "message": "The server could not find what was asked for."}
    }


def test_wrong_method_returns_a_json_405(client):
    response = client.delete("/health")

    assert response.status_code == 405
    assert response.json()["error"]["code"] == "method_not_allowed"


def test_unhandled_exception_returns_a_json_500_without_its_text():
    with patch("core.views.is_database_reachable", side_effect=RuntimeError("internal detail")):
        response = Client(raise_request_exception=False).get("/health")

    assert response.status_code == 500
    assert response.json()["error"]["code"] == "server_error"
    assert b"internal detail" not in response.content
