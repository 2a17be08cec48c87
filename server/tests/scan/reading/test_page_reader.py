"""Runs the real models on rendered images."""

import re
from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFilter

from mingbai.scan.reading.page_reader import PageReader
from tests.support.rendering import (
    MENU,
    arrange_columns,
    arrange_grid,
    load_font,
    render_menu,
    render_texts,
)

MENU_TEXTS = {*MENU, *(f"{price}元" for price in MENU.values())}
NAMES = ["红烧牛肉", "鱼香茄子", "酸菜鱼", "青椒肉丝", "回锅肉", "蒜蓉生菜", "糖醋排骨", "水煮鱼"]
UNCLEAR_CONFIDENCE = 0.6


@pytest.fixture(scope="module")
def read_image():
    page_reader = PageReader()
    return lambda image: page_reader.read_page(np.asarray(image))


def get_texts(page):
    return {line.text.replace(" ", "") for line in page.lines}


def find_line(page, text):
    return next(line for line in page.lines if text in line.text)


def test_lines_are_sorted_from_top_to_bottom(read_image):
    page = read_image(render_menu())
    assert [line.text for line in page.lines if line.text in MENU] == list(MENU)


def test_character_centers_lie_on_their_characters(read_image):
    line = find_line(read_image(render_menu()), "宫保鸡丁")
    assert line.character_centers == pytest.approx([56, 88, 120, 152], abs=16)


@pytest.mark.parametrize(
    ("degrees", "expected_center"),
    [(0, (0.217, 0.2)), (90, (0.2, 0.783)), (180, (0.783, 0.8)), (270, (0.8, 0.217))],
)
def test_turned_image_is_read_and_boxes_refer_to_the_upload(read_image, degrees, expected_center):
    page = read_image(render_menu().rotate(degrees, expand=True))
    box = page.compute_box([find_line(page, "宫保鸡丁")])
    assert get_texts(page) == MENU_TEXTS
    assert (box.x + box.w / 2, box.y + box.h / 2) == pytest.approx(expected_center, abs=0.02)


@pytest.mark.parametrize("degrees", [-15, 8])
def test_tilted_name_and_price_are_level(read_image, degrees):
    image = render_menu().rotate(degrees, Image.Resampling.BICUBIC, True, fillcolor="white")
    page = read_image(image)
    name, price = find_line(page, "麻婆豆腐"), find_line(page, "15元")
    assert price.center_y == pytest.approx(name.center_y, abs=12)


def test_small_image_is_read(read_image):
    assert get_texts(read_image(render_menu().reduce(3))) == MENU_TEXTS


def test_small_text_in_a_large_photo_is_read(read_image):
    image = Image.new("RGB", (1536, 2048), "white")
    image.paste(render_menu().reduce(2), (600, 900))
    assert get_texts(read_image(image)) == MENU_TEXTS


def test_low_contrast_text_is_read(read_image):
    assert get_texts(read_image(render_menu(color="#aaa", background="#bbb"))) == MENU_TEXTS


def test_each_line_of_a_long_screenshot_is_read_once(read_image):
    texts = [(40, 50 + 97 * index, f"第{index + 10}号") for index in range(40)]
    page = read_image(render_texts((400, 4000), texts))
    assert [line.text for line in page.lines] == [text for _, _, text in texts]


@pytest.mark.parametrize("x_pitch", [44, 70])
def test_widely_spaced_characters_are_read_as_rows(read_image, x_pitch):
    page = read_image(render_texts((400, 380), arrange_grid(NAMES, x_pitch, 38), font_size=30))
    assert get_texts(page) == set(NAMES)


@pytest.mark.parametrize(("x_pitch", "y_pitch"), [(38, 50), (70, 36)])
def test_vertical_board_is_read_as_columns_with_their_prices(read_image, x_pitch, y_pitch):
    prices = [(40 + x_pitch * index, 280, str(31 + index)) for index in range(len(NAMES))]
    texts = arrange_columns(NAMES, x_pitch, y_pitch) + prices
    page = read_image(render_texts((80 + 8 * x_pitch, 330), texts, font_size=30))
    columns = sorted((line for line in page.lines if line.is_vertical), key=lambda line: line.left)
    assert [line.text for line in columns] == NAMES
    assert get_texts(page) - set(NAMES) == {price for _, _, price in prices}


def test_digits_side_by_side_in_a_column_are_all_read(read_image):
    prices = ["44", "91", "82", "67", "59", "74", "36", "58"]
    texts = arrange_columns([f"{name} 元" for name in NAMES], 76, 44)
    texts += [
        (38 + 76 * index, 50 + 44 * len(name), prices[index]) for index, name in enumerate(NAMES)
    ]
    page = read_image(render_texts((700, 380), texts, font_size=40))
    numbers = [number for line in page.lines for number in re.findall(r"\d+", line.text)]
    assert sorted(numbers) == sorted(prices)


def test_vertical_plaque_is_not_taken_for_a_turned_photo(read_image):
    texts = arrange_columns(["黃鶴樓"], 0, 110, left=160, top=90)
    page = read_image(render_texts((400, 400), texts, 80, color="gold", background="navy"))
    assert [(line.text, line.is_vertical) for line in page.lines] == [("黃鶴樓", True)]


def test_small_raised_decimals_get_their_point(read_image):
    image = render_texts((420, 140), [(40, 70, "红烧肉"), (260, 70, "28")], font_size=40)
    ImageDraw.Draw(image).text((306, 64), "80", "black", load_font(20), anchor="lm")
    assert get_texts(read_image(image)) == {"红烧肉", "28.80"}


def test_full_size_digits_get_no_point(read_image):
    image = render_texts((420, 140), [(40, 70, "佛跳墙"), (260, 70, "2880")], font_size=40)
    assert get_texts(read_image(image)) == {"佛跳墙", "2880"}


def test_close_single_digit_prices_are_separate_lines(read_image):
    texts = [(40, 50 + 36 * index, name) for index, name in enumerate(NAMES)]
    texts += [(300, 50 + 36 * index, str(index + 2)) for index in range(len(NAMES))]
    page = read_image(render_texts((380, 360), texts, font_size=28))
    assert [line.text for line in page.lines if line.text not in NAMES] == list("23456789")


@pytest.mark.parametrize("leader", ["." * 30, "-" * 24])
def test_name_and_price_are_read_across_a_leader(read_image, leader):
    texts = [
        (40, 50 + 56 * index, f"{name}{leader}{index + 2}") for index, name in enumerate(NAMES)
    ]
    page = read_image(render_texts((480, 500), texts, font_size=26))
    characters = sorted(filter(str.isalnum, "".join(line.text for line in page.lines)))
    assert characters == sorted("".join(NAMES) + "23456789")


def test_sharp_image_is_clear(read_image):
    assert read_image(render_menu()).confidence > 0.9


def test_blurred_image_is_unclear(read_image):
    image = render_menu().filter(ImageFilter.GaussianBlur(5))
    assert read_image(image).confidence < UNCLEAR_CONFIDENCE


def test_marks_on_a_wall_are_not_text(read_image):
    image = Image.new("RGB", (400, 400), "#ccc")
    draw = ImageDraw.Draw(image)
    draw.line((60, 100, 130, 102), "#444", 5)
    draw.rectangle((250, 250, 300, 300), outline="#444", width=5)
    assert read_image(image).lines == ()


@pytest.mark.parametrize("shape", [(1, 1), (1, 4000), (4000, 1), (300, 300)])
def test_noise_of_any_shape_has_no_text(read_image, shape):
    noise = np.random.default_rng(0).integers(0, 256, (*shape, 3), np.uint8)
    assert read_image(noise).confidence == 0


def test_concurrent_reads_do_not_mix(read_image):
    images = [render_menu({name: 20}) for name in NAMES[:4]]
    with ThreadPoolExecutor(len(images)) as executor:
        pages = list(executor.map(read_image, images))
    assert [get_texts(page) for page in pages] == [{name, "20元"} for name in NAMES[:4]]
