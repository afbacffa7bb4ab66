import unicodedata


def remove_format_characters(text: str) -> str:
    """Remove zero-width spaces, direction marks and the like, which pasted text can contain."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")
