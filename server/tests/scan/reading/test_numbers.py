from mingbai.scan.reading.numbers import restore_currency_signs, separate_numbers
from tests.support.readings import build_reading

SIGNED_PRICES = [build_reading(text) for text in ("¥18", "¥28", "￥38")]


def test_wide_gap_between_digits_becomes_a_space():
    reading = build_reading("374106", positions=[0.1, 0.2, 0.3, 0.7, 0.8, 0.9])
    assert separate_numbers(reading).text == "374 106"


def test_evenly_spaced_number_stays_whole():
    assert separate_numbers(build_reading("1198")).text == "1198"


def test_runner_up_sign_is_chosen_among_signed_prices():
    reading = build_reading("132", overrides={0: (0.6, {"¥": 0.2})})
    assert restore_currency_signs([*SIGNED_PRICES, reading])[-1].text == "¥32"


def test_runner_up_sign_is_ignored_among_unsigned_prices():
    reading = build_reading("132", overrides={0: (0.6, {"¥": 0.2})})
    assert restore_currency_signs([build_reading("28"), reading])[-1].text == "132"


def test_certain_digit_stays_among_signed_prices():
    assert restore_currency_signs([*SIGNED_PRICES, build_reading("132")])[-1].text == "132"
