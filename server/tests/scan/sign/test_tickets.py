from tests.scan.sign.builders import build_table, get_facts, interpret_lines, interpret_texts


def test_reads_a_train_ticket():
    lines = build_table(
        ["R038214", "检票:16A"],
        ["成都东站", "G8517", "柳沟站"],
        ["2031年05月02日 08:05开 03车09F号"],
        ["¥154.5元", "一等座"],
    )

    scan = interpret_lines(lines)

    assert scan.title == "Train ticket G8517"
    assert get_facts(scan) == {
        "Train": "G8517",
        "From": "Chengdu East Station",
        "To": "Liugou Station",
        "Date": "May 2, 2031",
        "Departs": "08:05",
        "Car": "03",
        "Seat": "09F",
        "Class": "First class",
        "Gate": "16A",
        "Fare": "¥154.5",
    }


def test_reads_a_boarding_pass_with_values_below_their_names():
    lines = build_table(
        ["登机牌", "CZ3104"], ["登机口 GATE", "登机时间", "座位号"], ["B27", "13:20", "41K"]
    )

    assert get_facts(interpret_lines(lines)) == {
        "Flight": "CZ3104",
        "Boarding time": "13:20",
        "Gate": "B27",
        "Seat": "41K",
    }


def test_does_not_read_a_notice_about_a_train_as_a_ticket():
    assert interpret_texts("G8517次列车二等座车票已售罄").title == "Sold out"
