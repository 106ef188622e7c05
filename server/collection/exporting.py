import json
from pathlib import Path, PurePosixPath

from django.core.files.storage import default_storage

from collection.errors import CollectionError
from collection.models import CollectionVersion
from collection.records import IMAGE_DIRECTORY, RECORD_KINDS, hash_content, list_image_urls
from collection.serializers import ManifestSerializer


def export_collection(output_directory: Path, version: int | None = None) -> CollectionVersion:
    """Write a version (by default the latest) as the app's bundle.json and images/."""
    collection_version = get_collection_version(version)
    image_file_names = export_images(
        list_image_urls(collection_version.records), output_directory / "images"
    )
    # PostgreSQL's jsonb reorders keys.
    records: dict[str, object] = {kind: collection_version.records[kind] for kind in RECORD_KINDS}
    bundle = {
        "manifest": ManifestSerializer(collection_version).data,
        **records,
        "imageFileNames": image_file_names,
    }
    bundle_text = json.dumps(bundle, ensure_ascii=False, indent=2)
    (output_directory / "bundle.json").write_text(f"{bundle_text}\n", encoding="utf-8")
    return collection_version


def get_collection_version(version: int | None) -> CollectionVersion:
    latest_version = CollectionVersion.objects.last()
    if latest_version is None:
        raise CollectionError("No collection is published. Run publish_collection first.")
    if version is None:
        return latest_version
    try:
        return CollectionVersion.objects.get(version=version)
    except CollectionVersion.DoesNotExist:
        raise CollectionError(
            f"Version {version} is not published; the latest is {latest_version.version}."
        ) from None


def export_images(image_urls: list[str], image_directory: Path) -> dict[str, str]:
    """Copy the images whose content image_directory lacks. Return the file name of each URL."""
    image_directory.mkdir(parents=True, exist_ok=True)
    file_names_by_hash = {
        hash_content(path.read_bytes()): path.name
        for path in sorted(image_directory.iterdir())
        if path.is_file()
    }
    file_names_by_url = {}
    for url in image_urls:
        url_path = PurePosixPath(url)
        file_names_by_url[url] = file_names_by_hash.get(url_path.stem, url_path.name)
        if url_path.stem not in file_names_by_hash:
            with default_storage.open(f"{IMAGE_DIRECTORY}/{url_path.name}") as stored_image:
                (image_directory / url_path.name).write_bytes(stored_image.read())
    return file_names_by_url
