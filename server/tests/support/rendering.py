"""Renders images of Chinese text for the tests that run the OCR models."""

import io
import subprocess
from functools import cache

from PIL import Image, ImageDraw, ImageFont

MENU = {"宫保鸡丁": 28, "麻婆豆腐": 15, "清蒸鲈鱼": 68, "酸辣土豆丝": 12}


@cache
def load_font(size):
    command = ["fc-match", "--format=%{index} %{file}", "Noto Sans CJK SC"]
    index, path = subprocess.check_output(command, text=True).split(maxsplit=1)
    assert "CJK" in path, "The OCR tests need the font Noto Sans CJK (fonts-noto-cjk)."
    return ImageFont.truetype(path, size, index=int(index))


def render_texts(size, texts, font_size=32, color="black", background="white"):
    """Return an image of `size` with each (x, y, text) of `texts`, where y is the text's middle."""
    image = Image.new("RGB", size, background)
    draw = ImageDraw.Draw(image)
    for x, y, text in texts:
        draw.text((x, y), text, color, load_font(font_size), anchor="lm")
    return image


def render_menu(prices_by_name=MENU, **style):
    """Return one dish a row, 60 pixels apart, with the first name at (40, 60)."""
    texts = []
    for index, (name, price) in enumerate(prices_by_name.items(), 1):
        texts += [(40, 60 * index, name), (360, 60 * index, f"{price}元")]
    return render_texts((480, 60 * (len(prices_by_name) + 1)), texts, **style)


def arrange_grid(rows, x_pitch, y_pitch, left=40, top=50):
    """Return (x, y, character) for evenly spaced `rows`. A space leaves its cell empty."""
    return [
        (left + column_index * x_pitch, top + row_index * y_pitch, character)
        for row_index, row in enumerate(rows)
        for column_index, character in enumerate(row)
    ]


def arrange_columns(columns, x_pitch, y_pitch, left=40, top=50):
    height = max(map(len, columns))
    rows = zip(*(column.ljust(height) for column in columns), strict=True)
    return arrange_grid(rows, x_pitch, y_pitch, left, top)


def encode_image(image, image_format="PNG", **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
