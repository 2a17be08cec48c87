"""Sets of cues: their notation in the data files, merging and conversion to the API schema."""

from collections.abc import Iterable, Mapping
from typing import get_args

from mingbai.schemas import Cue, Likelihood, Tag

CueMap = Mapping[Tag, Likelihood]

_TAGS: dict[str, Tag] = {tag: tag for tag in get_args(Tag)}
_RANKS: dict[Likelihood, int] = {"possible": 0, "usual": 1, "named": 2}
_LIKELIHOODS_BY_MARKER: dict[str, Likelihood] = {"~": "usual", "?": "possible"}
_TAGS_IMPLYING_MEAT = ("pork", "beef", "blood")


def split_marker(word: str) -> tuple[str, Likelihood]:
    """Return `word` without its leading ~ or ?, and the likelihood that the marker denotes."""
    if word[0] in _LIKELIHOODS_BY_MARKER:
        return word[1:], _LIKELIHOODS_BY_MARKER[word[0]]
    return word, "named"


def parse_cues(notation: str) -> CueMap:
    """Return the cues of a `notation` such as "pork ~soy ?egg", with the implied meat cue."""
    cue_maps: list[CueMap] = []
    for word in notation.split():
        name, likelihood = split_marker(word)
        if name not in _TAGS:
            raise ValueError(f"Unknown tag {name!r} in notation={notation!r}")
        cue_maps.append({_TAGS[name]: likelihood})
        if name in _TAGS_IMPLYING_MEAT:
            cue_maps.append({"meat": likelihood})
    return merge_cues(cue_maps)


def merge_cues(cue_maps: Iterable[CueMap]) -> CueMap:
    """Return every tag of `cue_maps` with its highest likelihood."""
    merged: dict[Tag, Likelihood] = {}
    for cue_map in cue_maps:
        for tag, likelihood in cue_map.items():
            if tag not in merged or _RANKS[likelihood] > _RANKS[merged[tag]]:
                merged[tag] = likelihood
    return merged


def cap_cues(cues: CueMap, maximum: Likelihood) -> CueMap:
    """Return `cues` with no likelihood above `maximum`."""
    return {
        tag: maximum if _RANKS[likelihood] > _RANKS[maximum] else likelihood
        for tag, likelihood in cues.items()
    }


def remove_cues(cues: CueMap, removed_cues: CueMap) -> CueMap:
    return {tag: likelihood for tag, likelihood in cues.items() if tag not in removed_cues}


def select_named_cues(cues: CueMap) -> CueMap:
    return {tag: likelihood for tag, likelihood in cues.items() if likelihood == "named"}


def convert_to_cue_list(cues: CueMap) -> list[Cue]:
    """Return `cues` as API objects, the most likely first and then in the order of `Tag`."""
    tags = sorted((tag for tag in _TAGS.values() if tag in cues), key=lambda t: -_RANKS[cues[t]])
    return [Cue(tag=tag, likelihood=cues[tag]) for tag in tags]
