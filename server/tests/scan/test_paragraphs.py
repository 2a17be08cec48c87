from hypothesis import given
from hypothesis import strategies as st

from mingbai.scan.paragraphs import join_paragraphs
from tests.support.lines import build_line, build_vertical_line


def join_texts(*lines):
    return [paragraph.text for paragraph in join_paragraphs(lines)]


def test_joins_a_line_that_wraps_inside_a_word():
    lines = build_line("因设备检修本电梯暂停使"), build_line("用，请走楼梯。", top=55)

    assert join_texts(*lines) == ["因设备检修本电梯暂停使用，请走楼梯。"]


def test_joins_a_negation_to_the_line_below_it():
    assert join_texts(build_line("禁止"), build_line("拍照", top=50)) == ["禁止拍照"]


def test_keeps_short_lines_apart():
    assert join_texts(build_line("洗手间"), build_line("售票处", top=50)) == ["洗手间", "售票处"]


def test_starts_a_paragraph_at_a_list_item():
    lines = build_line("1.请保管好随身携带的物品"), build_line("2.请排队", top=50)

    assert len(join_texts(*lines)) == 2


def test_keeps_a_heading_apart_from_smaller_text():
    lines = build_line("关于调整开放时间的公告", font_size=80), build_line("各位游客", top=100)

    assert len(join_texts(*lines)) == 2


def test_joins_spaced_characters():
    assert join_texts(build_line("出"), build_line("口", left=120)) == ["出口"]


def test_joins_stacked_characters():
    assert join_texts(build_line("出"), build_line("口", top=60)) == ["出口"]


def test_joins_columns_from_right_to_left():
    columns = (
        build_vertical_line("参观", left=0),
        build_vertical_line("本馆今日因故暂停对外", left=55),
    )

    assert join_texts(*columns) == ["本馆今日因故暂停对外参观"]


LINES = st.builds(
    build_line,
    text=st.text("禁止出口。A1", min_size=1, max_size=12),
    left=st.integers(0, 300),
    top=st.integers(0, 300),
)


@given(st.lists(LINES, max_size=8))
def test_puts_each_line_in_exactly_one_paragraph(lines):
    joined_lines = [line for paragraph in join_paragraphs(lines) for line in paragraph.lines]

    assert sorted(map(id, joined_lines)) == sorted(map(id, lines))
