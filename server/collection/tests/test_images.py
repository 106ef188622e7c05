import io

import pytest
from PIL import ExifTags, Image, ImageCms

from collection.errors import InvalidValueError
from collection.source.images import ImageDirectory
from collection.tests.factories import encode_image, encode_noise_image


@pytest.fixture
def load_image(source):
    def write_and_load_image(content):
        source.write_image("swatch", content)
        return ImageDirectory(source.path / "images").load_image("swatch")

    return write_and_load_image


def decode_image(published_image):
    return Image.open(io.BytesIO(published_image.file.content))


def test_publishes_a_small_jpeg_byte_for_byte(load_image):
    content = encode_image(size=(1024, 512))

    assert load_image(content).file.content == content


def test_scales_a_jpeg_down_to_1024_px(load_image):
    assert decode_image(load_image(encode_image(size=(4096, 2048)))).size == (1024, 512)


def test_encodes_a_detailed_png_as_a_jpeg_of_at_most_100_kb(load_image):
    image = load_image(encode_noise_image(800, "PNG"))

    assert decode_image(image).format == "JPEG"
    assert len(image.file.content) <= 100 * 1024


def test_gives_the_same_url_each_time_that_an_image_is_encoded(load_image):
    content = encode_noise_image(200, "PNG")

    assert load_image(content).file.url == load_image(content).file.url


def test_applies_exif_orientation(load_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = load_image(encode_image(size=(40, 20), exif=exif))

    assert (decode_image(image).size, image.height_to_width_ratio) == ((20, 40), 2)


def test_converts_a_cmyk_jpeg_to_rgb(load_image):
    assert decode_image(load_image(encode_image(mode="CMYK", color=(0, 0, 0, 0)))).mode == "RGB"


SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


@pytest.mark.parametrize(
    ("image_options", "expected_color_hex"),
    [
        pytest.param({"color": "#336699"}, "#336699", id="RGB"),
        pytest.param({"color": "#336699", "icc_profile": SRGB_PROFILE}, "#336699", id="ICC"),
        pytest.param({"mode": "RGBA", "color": (0, 0, 0, 0)}, "#ffffff", id="transparent"),
        pytest.param({"mode": "I;16", "color": 0x8000}, "#808080", id="16-bit"),
    ],
)
def test_derives_the_mean_color(load_image, image_options, expected_color_hex):
    image = load_image(encode_image(image_format="PNG", **image_options))

    assert image.mean_color_hex == expected_color_hex


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(encode_image(size=(4097, 8)), "limit of 4096 px", id="too wide"),
        pytest.param(encode_noise_image(900, "BMP"), "limit of 2 MB", id="too large"),
        pytest.param(encode_noise_image(100, "JPEG")[:2000], "is damaged", id="truncated"),
        pytest.param(b"<svg/>", "is not one of: JPEG, PNG", id="another format"),
    ],
)
def test_refuses_an_image_and_names_the_cause(load_image, content, expected_message):
    with pytest.raises(InvalidValueError, match=expected_message):
        load_image(content)


def test_does_not_read_a_file_outside_the_image_directory(source):
    (source.path / "outside.jpg").write_bytes(encode_image())

    with pytest.raises(InvalidValueError, match="is not a file in images/"):
        ImageDirectory(source.path / "images").load_image("../outside.jpg")
