import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage, storages

pytestmark = pytest.mark.django_db


def test_serves_a_file_published_after_startup(client):
    default_storage.save("images/a.png", ContentFile(b"image"))

    response = client.get("/media/images/a.png", headers={"Accept": "image/*"})

    assert b"".join(response.streaming_content) == b"image"
    assert response["Content-Type"] == "image/png"


def test_marks_a_file_as_immutable(client):
    default_storage.save("images/a.png", ContentFile(b"image"))

    response = client.get("/media/images/a.png")

    assert response["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("path", ["missing.png", "images", "a" * 300, "a%00.png"])
def test_returns_404_for_a_path_that_is_not_a_file(client, path):
    default_storage.save("images/a.png", ContentFile(b"image"))

    response = client.get(f"/media/{path}")

    assert response.status_code == 404


def test_does_not_mark_a_404_as_immutable(client):
    assert "Cache-Control" not in client.get("/media/missing.png")


def test_does_not_serve_an_attachment(client):
    storages["attachments"].save("private.pdf", ContentFile(b"private"))

    response = client.get("/media/../attachments/private.pdf")

    assert response.status_code == 404
