import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from mingbai.chinese import has_han
from tests.scan.menu.builders import build_line, build_page, scan_lines, scan_texts

ROWS = ["宫保鸡丁 28元", "清蒸鲈鱼 58元", "米饭 2元"]


def test_each_dish_has_a_label_with_its_number():
    scan = scan_texts(*ROWS)
    assert [(label.n, label.original, label.role) for label in scan.labels] == [
        (dish.label_number, dish.zh, "dish") for dish in scan.dishes
    ]
    assert [label.n for label in scan.labels] == [1, 2, 3]


def test_label_covers_the_name_and_the_price():
    lines = [build_line("宫保鸡丁", 50, 100), build_line("28元", 500, 100)]
    expected = build_page(lines).compute_box(lines)
    (label,) = scan_lines(lines).labels
    assert label.box.model_dump() == pytest.approx(expected.model_dump(), abs=0.02)


def test_traditional_name_stays_traditional():
    (dish,) = scan_texts("宮保雞丁 28元").dishes
    assert (dish.zh, dish.en) == ("宮保雞丁", scan_texts(ROWS[0]).dishes[0].en)


@pytest.mark.parametrize("texts", [[], ["禁止吸烟", "安全出口"], ["成人票 60元", "学生票 30元"]])
def test_page_without_dishes_has_no_confidence(texts):
    scan = scan_texts(*texts)
    assert (scan.confidence, scan.labels, scan.dishes) == (0, [], [])


def test_title_names_a_dish_when_there_are_no_sections():
    scan = scan_texts(*ROWS)
    assert scan.title == f"{scan.dishes[0].en} and more"


def test_summary_gives_the_price_range():
    assert scan_texts(*ROWS).summary.startswith("3 dishes from ¥2 to ¥58.")


def test_summary_counts_dishes_with_the_travelers_allergen():
    summary = scan_texts("宫保鸡丁 28元", "米饭 2元", allergens=["peanut"]).summary
    assert "At least 1 dish may contain peanut." in summary


def test_summary_counts_dishes_outside_the_travelers_diet():
    assert "At least 2 dishes may not suit" in scan_texts(*ROWS, diets=["vegetarian"]).summary


def test_summary_gives_no_reassurance_when_nothing_is_flagged():
    summary = scan_texts("米饭 2元", allergens=["peanut"]).summary
    assert summary == "1 dish at ¥2. Recipes vary, so confirm ingredients with staff."


texts = st.lists(
    st.sampled_from(
        [
            *"鱼大元斤(). /:、",
            "宫保鸡丁",
            "凉菜",
            "28",
            "¥9",
            "时价",
            "售罄",
            "茶位费",
            "配料",
            "一律",
            "…",
        ]
    ),
    max_size=5,
).map("".join)


@settings(derandomize=True, deadline=None, max_examples=150)
@given(
    st.lists(st.builds(build_line, texts, st.integers(0, 400), st.integers(0, 200)), max_size=10)
)
def test_any_page_gives_a_consistent_result(lines):
    scan = scan_lines(lines)
    assert len({dish.id for dish in scan.dishes}) == len(scan.labels)
    assert all(has_han(dish.zh) and dish.en and not has_han(dish.en) for dish in scan.dishes)
    assert all(dish.price_cny is None or dish.price_cny > 0 for dish in scan.dishes)


def test_title_names_the_largest_sections():
    scan = scan_texts("热菜", *ROWS[:2], "主食", ROWS[2])
    assert scan.title == f"{scan.dishes[0].section} and {scan.dishes[2].section}"
