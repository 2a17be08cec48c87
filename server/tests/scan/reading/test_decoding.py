import contextlib

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from mingbai.errors import ApiError
from mingbai.scan.reading.decoding import decode_tiles
from tests.support.rendering import encode_image

MAX_PIXEL_COUNT = 50_000_000
FORMATS = ["JPEG", "PNG", "WEBP"]


def decode_image(image, image_format="PNG", **options):
    return decode_tiles([encode_image(image, image_format, **options)], MAX_PIXEL_COUNT)


def get_refusal(tiles, max_pixel_count=MAX_PIXEL_COUNT):
    with pytest.raises(ApiError) as raised:
        decode_tiles(tiles, max_pixel_count)
    return raised.value.status_code, raised.value.error


def create_noise():
    return Image.fromarray(np.random.default_rng(0).integers(0, 256, (32, 48, 3), np.uint8))


def encode_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGB", "JPEG"), ("CMYK", "JPEG"), ("RGB", "PNG"), ("P", "PNG"), ("RGBA", "WEBP")],
)
def test_color_survives_each_mode_and_format(mode, image_format):
    pixels = decode_image(Image.new("RGB", (40, 20), (204, 51, 0)).convert(mode), image_format)
    assert pixels.shape == (20, 40, 3)
    assert pixels[10, 20].tolist() == pytest.approx([204, 51, 0], abs=4)


def test_sixteen_bit_gray_is_scaled_and_not_clipped():
    image = Image.fromarray(np.full((4, 4), 0x8080, np.uint16))
    assert decode_image(image)[0, 0].tolist() == [128, 128, 128]


@pytest.mark.parametrize(("ink", "expected_background"), [(0, 255), (255, 0)])
def test_transparency_becomes_a_background_that_contrasts_with_the_ink(ink, expected_background):
    image = Image.new("RGBA", (10, 10), (ink, ink, ink, 0))
    image.putpixel((5, 5), (ink, ink, ink, 255))
    pixels = decode_image(image)
    assert (pixels[0, 0, 0], pixels[5, 5, 0]) == (expected_background, ink)


def test_transparent_palette_entry_becomes_white():
    image = Image.new("P", (10, 10), 0)
    image.putpalette([0, 0, 0])
    assert decode_image(image, transparency=0).min() == 255


@pytest.mark.parametrize("image_format", FORMATS)
def test_exif_orientation_is_applied(image_format):
    image = Image.new("RGB", (64, 32), "black")
    image.paste("white", (0, 0, 32, 32))
    pixels = decode_image(image, image_format, exif=encode_exif(6))
    assert pixels.shape == (64, 32, 3)
    assert pixels[8, 16, 0] > 240 > 15 > pixels[56, 16, 0]


def test_large_photo_is_reduced_and_keeps_its_orientation():
    pixels = decode_image(Image.new("RGB", (6000, 4500)), "JPEG", exif=encode_exif(8))
    assert pixels.shape == (2731, 2048, 3)


def test_tiles_are_stacked_in_order():
    tiles = [encode_image(Image.new("L", (20, 30), value)) for value in (10, 20, 30)]
    pixels = decode_tiles(tiles, MAX_PIXEL_COUNT)
    assert pixels[:, 0, 0].tolist() == [10] * 30 + [20] * 30 + [30] * 30


def test_tile_of_another_width_is_scaled_to_the_first():
    tiles = [encode_image(Image.new("L", size)) for size in [(20, 30), (40, 30)]]
    assert decode_tiles(tiles, MAX_PIXEL_COUNT).shape == (45, 20, 3)


@pytest.mark.parametrize("tiles", [[], [b""]])
def test_empty_upload_is_refused(tiles):
    assert get_refusal(tiles) == (400, "image_empty")


@pytest.mark.parametrize("tile", [b"plain text", encode_image(Image.new("L", (8, 8)), "GIF")])
def test_other_content_is_refused(tile):
    assert get_refusal([tile]) == (415, "image_unsupported")


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_image_is_refused(image_format):
    tile = encode_image(create_noise(), image_format)
    assert get_refusal([tile[: len(tile) * 3 // 4]]) == (422, "image_corrupt")


def test_pixel_limit_counts_all_tiles():
    tile = encode_image(Image.new("L", (100, 100)))
    assert get_refusal([tile, tile], max_pixel_count=19_999) == (413, "image_too_large")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(8000, 8000), (20_000, 20_000), (1, 70_000)])
def test_oversized_image_is_refused_from_its_header(size):
    header = encode_image(Image.new("1", size))[:100]
    assert get_refusal([header]) == (413, "image_too_large")


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(st.sampled_from(FORMATS), st.integers(0, 400), st.binary(min_size=1, max_size=4))
def test_damaged_file_gives_an_image_or_an_api_error(image_format, offset, damage):
    tile = bytearray(encode_image(create_noise(), image_format, exif=encode_exif(6)))
    tile[offset : offset + len(damage)] = damage
    with contextlib.suppress(ApiError):
        assert decode_tiles([bytes(tile)], 100_000).shape[2] == 3
