"""Whole scans of rendered images, on the real models and lexicons."""

import pytest
from PIL import Image

from mingbai.errors import ApiError
from mingbai.scan.context import Position
from mingbai.scan.schemas import ScanPreferences
from mingbai.scan.service import NO_LANDMARK_SUMMARY, load_scan_service
from tests.support.rendering import MENU, encode_image, render_menu, render_texts
from tests.support.stub_models import StubTranslationService

BLANK_WALL = Image.new("RGB", (200, 200), "#ccc")
PALACE_MUSEUM = Position(39.916, 116.391)


@pytest.fixture(scope="module")
def scan_images(tmp_path_factory):
    service = load_scan_service(tmp_path_factory.mktemp("models"), StubTranslationService(), 10**6)

    def scan(*images, mode="auto", position=None):
        tiles = [encode_image(image) for image in images]
        return service.scan_images(tiles, mode, ScanPreferences(), position)

    return scan


def render_sign(text):
    return render_texts((400, 160), [(40, 80, text)], font_size=64)


def get_prices(response):
    return {dish.zh: dish.price_cny for dish in response.dishes}


def test_auto_mode_reads_a_menu(scan_images):
    response = scan_images(render_menu())
    assert (response.kind, get_prices(response)) == ("menu", MENU)


def test_line_cut_by_a_tile_boundary_is_read_whole(scan_images):
    image = render_menu()
    tiles = image.crop((0, 0, 480, 120)), image.crop((0, 120, 480, 300))
    response = scan_images(*tiles, mode="menu")
    box = response.labels[1].box
    assert get_prices(response) == MENU
    assert 90 / 300 < box.y < 120 / 300 < box.y + box.h < 160 / 300


@pytest.mark.parametrize("mode", ["sign", "app", "payment"])
def test_chosen_mode_decides_the_kind(scan_images, mode):
    assert scan_images(render_sign("支付失败"), mode=mode).kind == mode


@pytest.mark.parametrize("mode", ["auto", "menu", "sign", "app", "payment", "landmark"])
def test_image_without_text_finds_nothing(scan_images, mode):
    response = scan_images(BLANK_WALL, mode=mode)
    assert (response.confidence, response.labels, response.dishes) == (0, [], [])


def test_auto_mode_recognizes_a_plaque(scan_images):
    assert scan_images(render_sign("黄鹤楼")).landmark.name_zh == "黄鹤楼"


def test_unrecognized_landmark_is_read_as_a_sign(scan_images):
    response = scan_images(render_sign("请勿吸烟"), mode="landmark")
    assert (response.kind, response.labels[0].original) == ("sign", "请勿吸烟")
    assert response.summary.startswith(NO_LANDMARK_SUMMARY)


def test_landmark_is_found_by_position_without_text(scan_images):
    response = scan_images(BLANK_WALL, mode="landmark", position=PALACE_MUSEUM)
    assert response.landmark.evidence == "location"


def test_auto_mode_ignores_the_position(scan_images):
    assert scan_images(BLANK_WALL, position=PALACE_MUSEUM).landmark is None


def test_pixel_limit_is_applied(scan_images):
    with pytest.raises(ApiError) as raised:
        scan_images(Image.new("L", (1001, 1000)))
    assert raised.value.error == "image_too_large"
