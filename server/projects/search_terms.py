"""Splits text into the terms of the search index.

PostgreSQL's own parser needs an extension to ignore accents, and does not know that `12 x 24` and
`12"x24"` are one size. Messages and queries both pass through this module instead.
"""

import re
import unicodedata

MAX_TERM_LENGTH = 64

VULGAR_FRACTION = re.compile(r"[\u00bc-\u00be\u2150-\u215e]")
# Characters that Unicode decomposition leaves unchanged.
REPLACEMENTS = str.maketrans(
    {
        "\N{FRACTION SLASH}": "/",
        "\N{MULTIPLICATION SIGN}": "x",
        "\N{LATIN SMALL LETTER DOTLESS I}": "i",
        "æ": "ae",
        "đ": "d",
        "ł": "l",
        "ø": "o",
        "œ": "oe",
    }
)
# The "x" between two numbers, with any inch or foot mark and spaces around it.
DIMENSION_SEPARATOR = re.compile(r"(?<=\d)[\"'\u2019\u201d\u2032]{0,2} ?x ?(?=\d)")
# Chinese and Japanese have no spaces between words, so each of their characters is a term.
IDEOGRAPH = re.compile(r"[\u3040-\u30ff\u3400-\u9fff]")
# Letters and digits, and the punctuation inside a number such as 3/8 or 2.5.
TERM = re.compile(r"(?:[^\W_]|(?<=\d)[/.,](?=\d))+")


def build_search_vector(text: str) -> str:
    """Return a `tsvector` literal. `12x24` and `101,102` are indexed both whole and in parts."""
    folded_text = _fold_text(text)
    folded_text += "\n" + folded_text.replace(",", "\n")
    terms = {*_split_terms(folded_text, "x"), *_split_terms(folded_text, " x ")}
    return " ".join(sorted(terms))


def build_search_query(text: str) -> str:
    """Return a `tsquery` literal that needs every term as a prefix, or "" without any term."""
    return " & ".join(f"{term}:*" for term in _split_terms(_fold_text(text), "x"))


def _fold_text(text: str) -> str:
    # Without the space, "1½" would decompose to "11/2".
    text = VULGAR_FRACTION.sub(r" \g<0>", text)
    text = unicodedata.normalize("NFKD", text).casefold().translate(REPLACEMENTS)
    text = "".join(character for character in text if not unicodedata.combining(character))
    return IDEOGRAPH.sub(r" \g<0> ", text)


def _split_terms(folded_text: str, dimension_separator: str) -> list[str]:
    text = DIMENSION_SEPARATOR.sub(dimension_separator, folded_text)
    return [term[:MAX_TERM_LENGTH] for term in TERM.findall(text)]
