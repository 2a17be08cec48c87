"""Lookup of a named dish under a synonym or another word order: 干锅菜花 is 干锅花菜."""

from mingbai.lexicon.dishes.attachment import attach_dependents
from mingbai.lexicon.dishes.segmentation import segment_text
from mingbai.lexicon.dishes.terms import FORM_ROLES, Term
from mingbai.lexicon.dishes.vocabulary import Vocabulary

_Signature = tuple[str, ...]

# Shorter names are often figurative: 红牛 is a drink, but 红牛肉 is not.
_MIN_NAME_LENGTH = 4
_IGNORED_ROLES = frozenset({"modifier", "ornament", "size"})
# A name without a method is a stir-fry, so 青椒炒肉丝 is 青椒肉丝.
_DEFAULT_METHOD = "炒"


class VariantIndex:
    def __init__(self, vocabulary: Vocabulary) -> None:
        self._components = vocabulary.components
        self._dishes_by_signature: dict[_Signature, Term] = {}
        for name, dish in vocabulary.dishes.items():
            if len(name) < _MIN_NAME_LENGTH:
                continue
            terms = self._read_components(name)
            if len(terms) > 1 and not any(term.role in _IGNORED_ROLES for term in terms):
                self._dishes_by_signature.setdefault(_compute_signature(terms), dish)

    def find_dish(self, name: str) -> Term | None:
        """Return the dish whose name has the same meanings as `name`, less its modifiers."""
        terms = [term for term in self._read_components(name) if term.role not in _IGNORED_ROLES]
        return self._dishes_by_signature.get(_compute_signature(terms)) if terms else None

    def _read_components(self, name: str) -> list[Term]:
        return attach_dependents(segment_text(name, self._components))


def _compute_signature(terms: list[Term]) -> _Signature:
    """Return the sorted meanings of `terms`. A final form stays last, since it is the head."""
    if terms[-1].role in FORM_ROLES:
        return (*sorted(map(_get_meaning, terms[:-1])), _get_meaning(terms[-1]))
    return tuple(sorted(_get_meaning(term) for term in terms if term.text != _DEFAULT_METHOD))


def _get_meaning(term: Term) -> str:
    return term.english or term.text
