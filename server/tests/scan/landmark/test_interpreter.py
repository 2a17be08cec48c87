import pytest

from mingbai.inference.landmark_classifier import ImageLabel
from mingbai.scan.context import Position
from mingbai.scan.landmark.interpreter import interpret_landmark, is_landmark_plaque
from tests.scan.landmark.builders import build_context, build_page, build_row

# The app shows "Image unclear" below this.
MIN_CLEAR_CONFIDENCE = 0.6
IN_TEMPLE_OF_HEAVEN = Position(39.882, 116.407)
IN_SHANGHAI_SUBURB = Position(31.1, 121.3)
SUMMER_PALACE_LABELS = [ImageLabel("Summer Palace", 0.9)]
CLOSURE_NOTICE = build_page(
    build_row("天坛公园", font_size=150),
    build_row("因大风天气，祈年殿今日暂停开放。", top=900, font_size=50),
)


def interpret_photo(*lines, position=None, labels=()):
    return interpret_landmark(build_page(*lines), build_context(position), labels)


def test_plaque_gives_a_complete_card():
    response = interpret_photo(build_row("天坛"))

    assert (response.kind, response.title) == ("landmark", "Temple of Heaven")
    assert (response.landmark.name_zh, response.landmark.pinyin) == ("天坛", "tiāntán")
    assert response.landmark.city == "Beijing"
    assert "1420" in response.landmark.history
    assert len(response.landmark.etiquette) >= 2


@pytest.mark.parametrize(
    ("lines", "arguments", "expected_evidence"),
    [
        ([build_row("天坛", confidence=0.5)], {}, "text"),
        ([], {"labels": [ImageLabel("Temple of Heaven", 0.9)]}, "image"),
        ([], {"position": IN_TEMPLE_OF_HEAVEN}, "location"),
    ],
)
def test_each_kind_of_evidence_gives_a_clear_result(lines, arguments, expected_evidence):
    response = interpret_photo(*lines, **arguments)

    assert (response.title, response.landmark.evidence) == ("Temple of Heaven", expected_evidence)
    assert response.confidence >= MIN_CLEAR_CONFIDENCE


def test_label_shows_a_reversed_plaque_in_reading_order():
    (label,) = interpret_photo(build_row("殿年祈", left=300)).labels

    assert (label.original, label.translation) == ("祈年殿", "Inscription at Temple of Heaven")
    assert "right to left" in label.explanation
    assert label.box.x == 0.2


def test_label_of_the_name_of_the_site_uses_its_english_name():
    (label,) = interpret_photo(build_row("天壇")).labels

    assert (label.translation, label.explanation) == ("Temple of Heaven", "")


def test_text_wins_over_the_image():
    response = interpret_photo(build_row("圆明园"), labels=SUMMER_PALACE_LABELS)

    assert response.title == "Old Summer Palace"


@pytest.mark.parametrize(
    "arguments",
    [
        {},
        {"position": IN_SHANGHAI_SUBURB},
        {"labels": [ImageLabel("Summer Palace", 0.6)]},
        {"labels": [ImageLabel("Gyeongbokgung", 0.95), *SUMMER_PALACE_LABELS]},
        {"labels": SUMMER_PALACE_LABELS, "position": IN_SHANGHAI_SUBURB},
    ],
    ids=["nothing", "position_outside", "low_score", "unlisted_best_label", "distant_replica"],
)
def test_weak_evidence_gives_no_landmark(arguments):
    assert interpret_photo(**arguments) is None


def test_closure_notice_is_a_sign_even_inside_the_site():
    assert interpret_landmark(CLOSURE_NOTICE, build_context(IN_TEMPLE_OF_HEAVEN)) is None


def test_small_ticket_sign_does_not_cancel_the_position():
    response = interpret_photo(build_row("售票处", font_size=25), position=IN_TEMPLE_OF_HEAVEN)

    assert response.title == "Temple of Heaven"


def test_small_ticket_sign_does_not_cancel_a_plaque_that_fills_the_photo():
    plaque = build_row("岳阳楼", font_size=300)

    assert (
        interpret_photo(plaque, build_row("购票处", top=1400, font_size=40)).title
        == "Yueyang Tower"
    )


def test_plaque_is_a_landmark_in_auto_mode():
    assert is_landmark_plaque(build_page(build_row("寺山寒")))


def test_notice_is_not_a_landmark_in_auto_mode():
    assert not is_landmark_plaque(CLOSURE_NOTICE)


def test_page_full_of_text_is_not_a_landmark_in_auto_mode():
    paragraph = [build_row("字" * 30, top=500 + 40 * row, font_size=30) for row in range(5)]

    assert not is_landmark_plaque(build_page(build_row("寒山寺"), *paragraph))
