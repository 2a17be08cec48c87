"""Reading of train tickets and boarding passes into facts, with values as printed."""

import re
from collections.abc import Sequence

from mingbai.lexicon.phrases.notation import VALUE_EXPRESSIONS
from mingbai.lexicon.places import translate_place
from mingbai.lexicon.signs import load_sign_lexicon
from mingbai.scan.page import TextLine
from mingbai.scan.rows import group_rows
from mingbai.scan.schemas import Fact
from mingbai.scan.sign.advice import Advice

TRAIN_NUMBER = r"(?<![A-Za-z0-9])[GDCZTKSYL]\d{1,4}(?![A-Za-z0-9])(?!\s*(?:号|航站楼|出口|口))"
FLIGHT_NUMBER = r"(?<![A-Za-z0-9])(?:[A-Z]{2}|[A-Z]\d(?=\d{4})|\d[A-Z])\d{3,4}(?![A-Za-z0-9])"

# A notice may name a train with its time and gate, but only a ticket has several of these.
_TICKET_ONLY_FIELDS = {"Car", "Seat", "Berth", "Class", "Fare"}
MIN_TICKET_FIELD_COUNT = 2

_CLOCK = r"\d{1,2}:\d{2}"
_GATE = r"[A-Z]?\d{1,3}[A-Z]?(?:[-/、]?[A-Z]?\d{0,3}[A-Z]?)?"
_SEAT_CLASS = "商务座|[特一二]等[座卧]|[硬软动][座卧]|无座"
# The value is the group that takes part in the match.
_TRAIN_FIELDS = {
    "Train": f"({TRAIN_NUMBER})",
    "Date": f"({VALUE_EXPRESSIONS['date']})",
    "Departs": rf"({_CLOCK})\s*开|(?:开车|发车|出发)时间\W*({_CLOCK})|日\s*({_CLOCK})",
    "Car": r"(\d{1,2})\s*号?车",
    "Seat": r"车厢?\s*(\d{1,3}[A-F]?)(?![\d:])",
    "Berth": "([上中下]铺)",
    "Class": f"({_SEAT_CLASS})",
    "Gate": rf"检票口?[: ]*({_GATE})|({_GATE})\s*号?检票口",
    "Fare": r"(¥\s*\d+(?:\.\d+)?)",
}
_FLIGHT_FIELDS = {
    "Flight": f"({FLIGHT_NUMBER})",
    "Date": rf"({VALUE_EXPRESSIONS['date']}|\b\d{{2}}[A-Z]{{3}}\b)",
    "Boarding time": rf"登机时间[A-Za-z :/]*({_CLOCK}|\d{{4}})",
    "Gate": rf"登机口(?:[ :/]*(?i:gate))?[ :]*({_GATE})",
    "Seat": r"座位号?[A-Za-z :/.]*(\d{1,2}[A-L])",
}
_BOARDING_PASS_PATTERN = re.compile(r"(?i)登机牌|boarding ?pass")
_FIELD_NAME_PATTERN = re.compile("(?:登机时间|登机口|座位号?)[A-Za-z :/.]*")


def read_ticket(lines: Sequence[TextLine]) -> tuple[Advice, list[Fact]] | None:
    """Return the advice and the facts of a ticket, or None if `lines` are not one."""
    rows = group_rows(lines)
    row_texts = [" ".join(line.normalized_text for line in row) for row in rows]
    text = "\n".join(_pair_stacked_fields(lines) + row_texts)
    if _BOARDING_PASS_PATTERN.search(text) and re.search(FLIGHT_NUMBER, text):
        values = _read_fields(text, _FLIGHT_FIELDS)
        return _build_flight_advice(values), _convert_to_facts(values)
    values = _read_fields(text, _TRAIN_FIELDS)
    has_one_train = len(set(re.findall(TRAIN_NUMBER, text))) == 1
    if has_one_train and len(values.keys() & _TICKET_ONLY_FIELDS) >= MIN_TICKET_FIELD_COUNT:
        values = {"Train": values["Train"], **_read_stations(row_texts), **values}
        return _build_train_advice(values), _convert_to_facts(values)
    return None


def _pair_stacked_fields(lines: Sequence[TextLine]) -> list[str]:
    """Return "name value" for each field name that is printed above its value."""
    return [
        f"{name.normalized_text} {value.normalized_text}"
        for name in lines
        if _FIELD_NAME_PATTERN.fullmatch(name.normalized_text)
        for value in lines
        if 0 < value.top - name.center_y < 3 * name.height
        and value.left < name.right
        and name.left < value.right
    ]


def _read_fields(text: str, expressions: dict[str, str]) -> dict[str, str]:
    matches = {name: re.search(expression, text) for name, expression in expressions.items()}
    composer = load_sign_lexicon().composer
    return {
        name: composer.compose_english(match[match.lastindex or 0]).english
        for name, match in matches.items()
        if match
    }


def _read_stations(row_texts: Sequence[str]) -> dict[str, str]:
    """Return the stations of the first row that names exactly two: origin, then destination."""
    for text in row_texts:
        compact_text = re.sub(r"(?<=[\u3400-\u9fff]) (?=站)", "", text)
        names = re.findall(r"[\u3400-\u9fff]{2,}", compact_text)
        stations = [station for name in names if (station := translate_place(name))]
        if len(stations) == 2:
            return {"From": stations[0], "To": stations[1]}
    return {}


def _convert_to_facts(values: dict[str, str]) -> list[Fact]:
    return [Fact(name=name, value=value) for name, value in values.items()]


def _describe_values(values: dict[str, str], templates: dict[str, str]) -> str:
    return "".join(
        template.format(values[name]) for name, template in templates.items() if name in values
    )


def _build_train_advice(values: dict[str, str]) -> Advice:
    templates = {"From": " from {}", "To": " to {}", "Date": " on {}", "Departs": " at {}"}
    details = _describe_values(values, templates)
    station = values.get("From", "the station")
    gate = f"gate {values['Gate']}" if "Gate" in values else "your gate"
    return Advice(
        title=f"Train ticket {values['Train']}",
        summary=f"This is a ticket for train {values['Train']}{details}.",
        steps=(
            f"Get to {station} 45 minutes early. Big cities have several stations.",
            "Take your original passport to the staffed lane. It is what gets you on the train.",
            f"Confirm {gate} on the departure board. Gates close several minutes early.",
        ),
        card_id="help-passport-lane",
    )


def _build_flight_advice(values: dict[str, str]) -> Advice:
    templates = {"Boarding time": ", boarding at {}", "Gate": ", gate {}", "Seat": ", seat {}"}
    details = _describe_values(values, templates)
    return Advice(
        title=f"Boarding pass {values['Flight']}",
        summary=f"This is a boarding pass for flight {values['Flight']}{details}.",
        steps=(
            "Be at the gate by the boarding time. It closes before departure.",
            "Confirm the gate on the airport screens. Gates often change.",
        ),
        card_id="help-find-gate",
    )
