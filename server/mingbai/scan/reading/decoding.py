"""Decodes the uploaded tiles into one upright RGB image of bounded size."""

import io
import math
from collections.abc import Iterator, Sequence
from contextlib import contextmanager

import numpy as np
from PIL import ExifTags, Image, ImageOps, ImageStat, UnidentifiedImageError

from mingbai.errors import ApiError
from mingbai.inference.ocr.sessions import RgbImage

FORMATS = ("JPEG", "PNG", "WEBP")
# JPEG's own limit. Pillow allocates memory per row, which a pixel count alone does not bound.
MAX_SIDE_LENGTH = 65_535
# A larger image is reduced to these limits after decoding.
MAX_SHORT_SIDE_LENGTH = 2048
MAX_LONG_SIDE_LENGTH = 16_384
MAX_WORKING_PIXEL_COUNT = 16_000_000
TRANSPOSED_EXIF_ORIENTATIONS = (5, 6, 7, 8)
MIN_LIGHT_CONTENT_LUMINANCE = 200


def decode_tiles(tiles: Sequence[bytes], max_pixel_count: int) -> RgbImage:
    """Return `tiles` stacked from top to bottom, each scaled to the width of the first."""
    if not tiles or not all(tiles):
        raise ApiError(400, "image_empty", "image is empty.")
    with _convert_decoder_errors():
        images = [Image.open(io.BytesIO(tile), formats=FORMATS) for tile in tiles]
        _check_size(images, max_pixel_count)
        sizes = _compute_output_sizes([_get_upright_size(image) for image in images])
        return np.vstack([_decode_tile(*pair) for pair in zip(images, sizes, strict=True)])


@contextmanager
def _convert_decoder_errors() -> Iterator[None]:
    try:
        yield
    except UnidentifiedImageError as error:
        raise ApiError(415, "image_unsupported", "image is not JPEG, PNG or WebP.") from error
    except Image.DecompressionBombError as error:
        raise ApiError(413, "image_too_large", "image has too many pixels.") from error
    except ApiError:
        raise
    except Exception as error:
        # Damaged data makes Pillow raise many types: OSError, SyntaxError, IndexError and others.
        raise ApiError(422, "image_corrupt", "image is truncated or corrupt.") from error


def _check_size(images: Sequence[Image.Image], max_pixel_count: int) -> None:
    if sum(image.width * image.height for image in images) > max_pixel_count:
        raise ApiError(413, "image_too_large", f"image has more than {max_pixel_count} pixels.")
    if any(max(image.size) > MAX_SIDE_LENGTH for image in images):
        raise ApiError(413, "image_too_large", f"image has a side over {MAX_SIDE_LENGTH} pixels.")


def _get_upright_size(image: Image.Image) -> tuple[int, int]:
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    return image.size[::-1] if orientation in TRANSPOSED_EXIF_ORIENTATIONS else image.size


def _compute_output_sizes(sizes: list[tuple[int, int]]) -> list[tuple[int, int]]:
    width = sizes[0][0]
    heights = [tile_height * width / tile_width for tile_width, tile_height in sizes]
    height = sum(heights)
    scale = min(
        1,
        MAX_SHORT_SIDE_LENGTH / min(width, height),
        MAX_LONG_SIDE_LENGTH / max(width, height),
        math.sqrt(MAX_WORKING_PIXEL_COUNT / (width * height)),
    )
    return [(max(round(width * scale), 1), max(round(each * scale), 1)) for each in heights]


def _decode_tile(image: Image.Image, size: tuple[int, int]) -> RgbImage:
    stored_size = size if _get_upright_size(image) == image.size else size[::-1]
    # A JPEG can be decoded at a half, a quarter or an eighth of its size, for as much less time.
    image.draft("RGB", stored_size)
    resized = _convert_to_eight_bits(image).resize(stored_size, reducing_gap=2)
    image.close()
    ImageOps.exif_transpose(resized, in_place=True)
    return np.asarray(_remove_transparency(resized) if resized.mode == "RGBA" else resized)


def _convert_to_eight_bits(image: Image.Image) -> Image.Image:
    """Return `image` in mode RGB, or RGBA if it has transparency."""
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 257)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def _remove_transparency(image: Image.Image) -> Image.Image:
    """Return `image` over white, or over black if its visible pixels are light."""
    alpha = image.getchannel("A")
    luminance = ImageStat.Stat(image.convert("L"), alpha)
    is_light = luminance.sum[0] > MIN_LIGHT_CONTENT_LUMINANCE * luminance.count[0]
    background = Image.new("RGB", image.size, "black" if is_light else "white")
    background.paste(image, mask=alpha)
    return background
