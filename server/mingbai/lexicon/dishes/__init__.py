"""Dish knowledge: English names, ingredients and allergen cues for Chinese food names."""

from mingbai.lexicon.dishes.lexicon import DishDescription, DishLexicon, load_dish_lexicon

__all__ = ["DishDescription", "DishLexicon", "load_dish_lexicon"]
