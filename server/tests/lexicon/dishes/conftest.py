import pytest

from mingbai.lexicon.dishes import load_dish_lexicon


@pytest.fixture(scope="session")
def lexicon():
    return load_dish_lexicon()


@pytest.fixture(scope="session")
def get_cues(lexicon):
    def get_likelihoods_by_tag(name, description=""):
        return {cue.tag: cue.likelihood for cue in lexicon.describe_dish(name, description).cues}

    return get_likelihoods_by_tag
