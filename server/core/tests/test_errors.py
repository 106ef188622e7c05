def test_unknown_path_returns_json_404(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json()["error"]["code"] == "not_found"
