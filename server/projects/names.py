import re
import unicodedata

from core.text import remove_format_characters

# Phone keyboards replace these characters with typographic ones while typing.
PLAIN_PUNCTUATION = str.maketrans("\u2018\u2019\u201c\u201d\u2013\u2014", "''\"\"--")
# Only a space between two digits is significant: "Level 1 2" is not "Level 12".
INSIGNIFICANT_SPACE = re.compile(r"(?<!\d) | (?!\d)")


def normalize_name(name: str) -> str:
    """Return a key that is equal for names that differ only in case, spacing or typography."""
    visible_name = unicodedata.normalize("NFKC", remove_format_characters(name))
    folded_name = visible_name.casefold().translate(PLAIN_PUNCTUATION)
    return INSIGNIFICANT_SPACE.sub("", " ".join(folded_name.split()))
