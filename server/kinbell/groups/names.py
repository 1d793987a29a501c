"""How PostgreSQL sorts and searches members' names."""

from typing import Any

from sqlalchemy import ColumnElement, Text, collate, func, literal_column

# An ICU collation that a migration creates. It sorts "Room 2" before "Room 10".
NAME_COLLATION = "natural_order"

_ACCENTS_AND_SPACES = r"[\u0300-\u036f\s]"
_KATAKANA = "".join(map(chr, range(0x30A1, 0x30F7)))
_HIRAGANA = "".join(map(chr, range(0x3041, 0x3097)))


def build_search_key(text: ColumnElement[Any] | str) -> ColumnElement[str]:
    """Remove case, spaces, accents, character width and kana type from `text`.

    The app's `filterByName` does the same, for the member list that it searches offline.
    """
    decomposed_text = func.normalize(text, literal_column("NFKD"))
    letters = func.regexp_replace(decomposed_text, _ACCENTS_AND_SPACES, "", "g")
    unified_letters = func.translate(letters, _KATAKANA, _HIRAGANA, type_=Text)
    return func.lower(collate(unified_letters, NAME_COLLATION))
