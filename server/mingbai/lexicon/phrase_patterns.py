"""The former import path of expand_alternatives."""

from mingbai.lexicon.phrases import expand_alternatives

__all__ = ["expand_alternatives"]
