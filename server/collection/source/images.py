"""Validates source images and converts them to JPEGs that phones decode and PDFs embed."""

import io
import re
from dataclasses import dataclass
from pathlib import Path

from PIL import ExifTags, Image, ImageCms, ImageOps, ImageStat

from collection.errors import InvalidValueError
from collection.records import MediaFile, build_image_file
from collection.source.cells import CellValue, clean_text, parse_text

SOURCE_FORMATS = ("JPEG", "PNG", "WEBP", "TIFF", "BMP", "GIF")
MAX_SOURCE_BYTES = 2 * 1024 * 1024
MAX_SOURCE_SIDE_PX = 4096
MAX_PUBLISHED_BYTES = 100 * 1024
MAX_PUBLISHED_SIDE_PX = 1024
JPEG_QUALITIES = (88, 75)
DOWNSCALE_FACTOR = 0.8


@dataclass(frozen=True)
class PublishedImage:
    file: MediaFile
    mean_color_hex: str
    height_to_width_ratio: float


class ImageDirectory:
    """Loads each image once. Names are looked up in a listing, so none can leave the directory."""

    def __init__(self, directory: Path) -> None:
        self.images_by_path: dict[Path, PublishedImage] = {}
        self.paths_by_name: dict[str, list[Path]] = {}
        for path in sorted(directory.glob("*")):
            self.paths_by_name.setdefault(clean_text(path.name).casefold(), []).append(path)

    def load_image(self, value: CellValue) -> PublishedImage:
        file_name = re.sub(r"^images[/\\]", "", parse_text(value), flags=re.IGNORECASE)
        paths = self.paths_by_name.get(file_name.casefold(), [])
        if not paths:
            raise InvalidValueError(f'"{file_name}" is not a file in images/.')
        if len(paths) > 1:
            raise InvalidValueError(
                f'"{file_name}" matches {len(paths)} files in images/ whose names differ only in '
                "case or spacing. Rename them."
            )
        if paths[0] not in self.images_by_path:
            self.images_by_path[paths[0]] = read_image(paths[0])
        return self.images_by_path[paths[0]]


def read_image(path: Path) -> PublishedImage:
    size_error = InvalidValueError(
        f'"{path.name}" exceeds the limit of {MAX_SOURCE_SIDE_PX} px a side.'
    )
    try:
        if path.stat().st_size > MAX_SOURCE_BYTES:
            raise InvalidValueError(f'"{path.name}" exceeds the limit of 2 MB.')
        with Image.open(path, formats=SOURCE_FORMATS) as source_image:
            if max(source_image.size) > MAX_SOURCE_SIDE_PX:
                raise size_error
            is_unchanged = is_publishable(source_image, path.stat().st_size)
            image = convert_to_srgb(ImageOps.exif_transpose(source_image))
            content = path.read_bytes() if is_unchanged else encode_jpeg(image)
    except Image.DecompressionBombError:
        raise size_error from None
    except (OSError, SyntaxError, ImageCms.PyCMSError) as error:
        raise InvalidValueError(
            f'"{path.name}" is damaged or is not one of: {", ".join(SOURCE_FORMATS)}.'
        ) from error
    mean_color = bytes(round(channel) for channel in ImageStat.Stat(image).mean)
    return PublishedImage(
        build_image_file(content), f"#{mean_color.hex()}", image.height / image.width
    )


def is_publishable(image: Image.Image, byte_count: int) -> bool:
    # Decoders differ in how they show a CMYK JPEG and in whether they apply EXIF orientation.
    return (
        image.format == "JPEG"
        and byte_count <= MAX_PUBLISHED_BYTES
        and max(image.size) <= MAX_PUBLISHED_SIDE_PX
        and image.mode != "CMYK"
        and image.getexif().get(ExifTags.Base.Orientation, 1) == 1
    )


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.mode.startswith("I;16"):
        # convert() clips 16-bit values instead of scaling them.
        image = image.convert("I").point(lambda value: value / 256)
    elif image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    if icc_profile and image.mode in ("RGB", "CMYK"):
        transform = ImageCms.buildTransform(
            io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
        )
        return transform.apply(image)
    return image.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    """Return the largest rendition, then the best quality, within the published limits."""
    side_px = MAX_PUBLISHED_SIDE_PX
    while True:
        resized = image.copy()
        resized.info.clear()
        resized.thumbnail((side_px, side_px), Image.Resampling.LANCZOS)
        for quality in JPEG_QUALITIES:
            output = io.BytesIO()
            resized.save(output, "JPEG", quality=quality, optimize=True)
            if output.tell() <= MAX_PUBLISHED_BYTES:
                return output.getvalue()
        side_px = int(max(resized.size) * DOWNSCALE_FACTOR)
