import pytest

from tests.scan.menu.builders import build_line, read_prices


def build_list(price_top, second_line_top=204):
    return [
        build_line("宫保鸡丁 28元", 50, 100),
        build_line("黑松露野菌炒", 50, 170),
        build_line("澳洲和牛粒", 50, second_line_top),
        build_line("168元", 400, price_top),
        build_line("麻婆豆腐 16元", 50, second_line_top + 70),
    ]


@pytest.mark.parametrize("price_top", [170, 187, 204])
def test_two_close_lines_with_one_price_are_one_name(price_top):
    assert read_prices(build_list(price_top))[1] == ("黑松露野菌炒澳洲和牛粒", 168)


def test_evenly_spaced_line_without_a_price_is_another_dish():
    dishes = read_prices(build_list(170, second_line_top=240))
    assert dishes[1:3] == [("黑松露野菌炒", 168), ("澳洲和牛粒", None)]
