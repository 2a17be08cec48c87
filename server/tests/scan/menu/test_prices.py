import cn2an
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from mingbai.scan.menu.prices import MAX_AMOUNT, find_prices
from mingbai.scan.menu.vocabulary import UNITS

seeded = settings(derandomize=True, deadline=None, max_examples=150)
names = st.sampled_from(["三鲜水饺", "十三香小龙虾", "八宝粥", "四喜丸子", "可乐500ml", "大盘鸡"])


def parse_price(text):
    (match,) = find_prices(text)
    return match.price


def parse_amounts(text):
    return [match.price.amount for match in find_prices(text)]


@pytest.mark.parametrize(
    "text", ["28", "¥28", "¥ 28", "28元", "28 元", "28块", "28.-", "28.00", "rmb28", "28rmb", "y28"]
)
def test_reads_each_spelling_of_an_amount(text):
    assert parse_amounts(text) == [28]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("十八", 18),
        ("廿八", 28),
        ("一百二", 120),
        ("一百零二元", 102),
        ("三块五", 3.5),
        ("3块5", 3.5),
        ("叁拾捌圆", 38),
        ("五毛", 0.5),
        ("8角", 0.8),
        ("两元五角", 2.5),
        ("¥1,288", 1288),
        ("四喜丸子十八元", 18),
    ],
)
def test_reads_numerals_and_fractions(text, expected):
    assert parse_amounts(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("28元/份", "portion"),
        ("28/例", "portion"),
        ("98元/位", "person"),
        ("每位98元", "person"),
        ("128元/斤", "jin"),
        ("128元一斤", "jin"),
        ("128/500g", "jin"),
        ("60元/公斤", "kg"),
        ("12元/两", "liang"),
        ("12元/50g", "liang"),
        ("3.5元/串", "piece"),
        ("45 元/1 瓶", "portion"),
        ("68元(条)", "piece"),
    ],
)
def test_reads_the_unit(text, expected):
    assert parse_price(text).unit.unit == expected


@pytest.mark.parametrize("text", ["10元3串", "10元/3串", "10元三串", "3串10元"])
def test_bundle_is_one_portion(text):
    price = parse_price(text)
    assert (price.amount, price.unit.unit) == (10, "portion")
    assert [(note.kind, note.text) for note in price.notes] == [
        ("bundle", "One order is for 3 skewers")
    ]


@pytest.mark.parametrize("text", ["时价", "市价", "(时价)", "时价/斤"])
def test_market_price_has_no_amount(text):
    price = parse_price(text)
    assert (price.amount, price.notes[0].kind) == (None, "market")


@pytest.mark.parametrize("text", ["68起", "68元起", "¥68起/份", "68元/份起"])
def test_starting_price_has_a_note(text):
    price = parse_price(text)
    assert (price.amount, price.notes[0].kind) == (68, "from")


@pytest.mark.parametrize(
    "text", ["小10元大18元", "炒面小份10 大份18", "¥10/小份 ¥18/大份", "10(小) 18(大)"]
)
def test_reads_the_size_of_each_price(text):
    prices = [match.price for match in find_prices(text)]
    assert [(price.size.en, price.amount) for price in prices] == [("Small", 10), ("Large", 18)]


def test_size_that_ends_the_only_name_stays_in_the_name():
    (match,) = find_prices("酸辣汤小份12元")
    assert (match.start, match.price.size) == (5, None)


@pytest.mark.parametrize(
    "text",
    [
        "三鲜水饺",
        "十三香",
        "三元牛奶",
        "三两",
        "八十零",
        "可乐500ml",
        "月售200",
        "好评率98%",
        "13800000000",
        "010-12345678",
        "10:00-22:00",
        "生蚝(6个)",
        "炸鸡(3块)",
        "52°",
        "8折",
        "满100减20",
        "5串起点",
        "泸州老窖1573",
        "0元",
        "007",
    ],
)
def test_other_numbers_are_not_prices(text):
    assert find_prices(text) == []


def test_unit_does_not_take_a_character_of_the_next_name():
    assert [(match.start, match.end) for match in find_prices("豆浆3元包子2元")] == [(2, 4), (6, 8)]


@seeded
@given(
    name=names,
    leader=st.sampled_from([" ", "...", " ..... ", ":"]),
    tenths=st.integers(1, 9999),
    template=st.sampled_from(["¥{}", "{}元", "¥{}元", "{} 元"]),
    term=st.sampled_from(sorted(UNITS)),
)
def test_amount_and_unit_survive_formatting(name, leader, tenths, template, term):
    price = parse_price(f"{name}{leader}{template.format(f'{tenths / 10:g}')}/{term}")
    assert (price.amount, price.unit) == (tenths / 10, UNITS[term])


@seeded
@given(name=names, amount=st.integers(1, 999), style=st.sampled_from(["low", "up"]))
def test_numerals_equal_digits(name, amount, style):
    assert parse_amounts(f"{name} {cn2an.an2cn(amount, style)}元") == [amount]


@seeded
@given(
    amounts=st.lists(st.integers(1, 999), min_size=2, max_size=4), separator=st.sampled_from("/- ")
)
def test_list_keeps_every_amount_in_order(amounts, separator):
    assert parse_amounts(separator.join(map(str, amounts)) + "元") == amounts


@seeded
@given(st.text("0123456789.,/-¥元块毛斤份大小时价起每十三两百零廿() 鸡", max_size=20))
def test_matches_are_ordered_and_plausible_for_any_text(text):
    matches = find_prices(text)
    boundaries = [boundary for match in matches for boundary in (match.start, match.end)]
    assert boundaries == sorted(boundaries)
    assert all(m.price.amount is None or 0 < m.price.amount <= MAX_AMOUNT for m in matches)


@pytest.mark.parametrize("text", ["$8.50", "炒饭rm8.50", "s$8.5", "hk$8.5", "€8,50", "8.5€"])
def test_other_currency_gives_the_printed_number(text):
    price = parse_price(text)
    assert (price.amount, price.size) == (8.5, None)


def test_unreadable_unit_has_a_note():
    assert [note.kind for note in parse_price("128元/厅").notes] == ["other"]
