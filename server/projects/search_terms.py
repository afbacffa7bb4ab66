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
# "CO #2" is one term, so that it does not find every change order whose amount starts with 2.
CHANGE_ORDER_PREFIX = re.compile(r"\bco[ #-]+(?=\d)")
THOUSANDS_SEPARATOR = re.compile(r"(?<=\d),(?=\d{3})")
# Chinese and Japanese have no spaces between words, so each of their characters is a term.
IDEOGRAPH = re.compile(r"[\u3040-\u30ff\u3400-\u9fff]")
# Letters and digits, and the punctuation inside a number such as 3/8 or 2.5.
TERM = re.compile(r"(?:[^\W_]|(?<=\d)[/.,](?=\d))+")


def build_search_vector(text: str) -> str:
    """Return a `tsvector` literal. A size such as 12x24 is indexed both whole and in parts."""
    text = _fold_text(text)
    # A comma between digits can belong to the number, separate thousands or separate list items.
    text = "\n".join([text, THOUSANDS_SEPARATOR.sub("", text), text.replace(",", "\n")])
    terms = {
        *_split_terms(_join_compounds(text)),
        *_split_terms(DIMENSION_SEPARATOR.sub(" x ", text)),
    }
    return " ".join(sorted(terms))


def build_search_query(text: str) -> str:
    """Return a `tsquery` literal that needs every term as a prefix, or "" without any term."""
    return " & ".join(f"{term}:*" for term in _split_terms(_join_compounds(_fold_text(text))))


def _fold_text(text: str) -> str:
    # Without the space, "1½" would decompose to "11/2".
    text = VULGAR_FRACTION.sub(r" \g<0>", text)
    text = unicodedata.normalize("NFKD", text).casefold().translate(REPLACEMENTS)
    text = "".join(character for character in text if not unicodedata.combining(character))
    return IDEOGRAPH.sub(r" \g<0> ", text)


def _join_compounds(text: str) -> str:
    return CHANGE_ORDER_PREFIX.sub("co", DIMENSION_SEPARATOR.sub("x", text))


def _split_terms(text: str) -> list[str]:
    return [term[:MAX_TERM_LENGTH] for term in TERM.findall(text)]
