import re

from mingbai.lexicon.payment_messages import load_payment_messages, load_payment_options

MESSAGES = load_payment_messages()


def test_there_are_at_least_40_messages_with_distinct_ids():
    assert len({message.id for message in MESSAGES}) == len(MESSAGES) >= 40


def test_messages_use_exactly_the_defined_options():
    used_ids = {option for message in MESSAGES for option in message.options}
    assert used_ids == set(load_payment_options())


def test_unknown_outcome_starts_with_the_bill_list():
    first_options = {message.options[0] for message in MESSAGES if message.outcome == "unknown"}
    assert first_options == {"check_bills"}


def test_completion_is_attributed_to_the_screen():
    titles = [message.title for message in MESSAGES if message.is_completion]
    assert all(title.startswith("The screen says") for title in titles)


def test_no_text_states_a_limit_or_a_fee():
    texts = [message.title + message.explanation for message in MESSAGES]
    texts += load_payment_options().values()
    assert [text for text in texts if re.search(r"[\d¥$%]", text)] == []
