from mingbai.translation.service import TranslationService


class FakeModel:
    def __init__(self, targets_by_source):
        self.targets_by_source = targets_by_source

    def translate_sentence(self, sentence):
        return self.targets_by_source.get(sentence)


def translate_with_model(text, targets_by_source):
    return TranslationService({"en": FakeModel(targets_by_source)}).translate_text(text, "toZh")


def test_phrasebook_comes_before_the_model():
    assert translate_with_model("Thank you.", {"Thank you.": "多谢。"}).target == "谢谢。"


def test_valid_model_translation_is_used():
    translation = translate_with_model(
        "Hello. The tide is rising.", {"The tide is rising.": "涨潮了。"}
    )

    assert (translation.target, translation.method) == ("你好。涨潮了。", "model")


def test_rejected_sentence_is_retried_by_clause():
    text = "The tide is rising, the path will not stay dry."
    targets_by_source = {
        text: "涨潮了，小路会保持干燥。",
        "The tide is rising": "涨潮了。",
        "the path will not stay dry.": "小路不会保持干燥。",
    }

    translation = translate_with_model(text, targets_by_source)

    assert (translation.target, translation.method) == ("涨潮了，小路不会保持干燥。", "model")


def test_rejected_clause_falls_back_to_the_gloss():
    translation = translate_with_model(
        "The tide is not rising.", {"The tide is not rising.": "涨潮了。"}
    )

    assert translation.method == "gloss"
    assert "不" in translation.target or "没" in translation.target
