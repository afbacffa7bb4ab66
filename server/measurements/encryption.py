from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from django.conf import settings

from measurements.errors import TokenRejected


def encrypt_token(token: str) -> str:
    return _build_cipher().encrypt(token.encode()).decode()


def decrypt_token(encrypted_token: str) -> str:
    try:
        return _build_cipher().decrypt(encrypted_token).decode()
    except InvalidToken:
        raise TokenRejected("stored token was encrypted with a key that is no longer set") from None


def _build_cipher() -> MultiFernet:
    """The first key encrypts; every key decrypts."""
    return MultiFernet([Fernet(key) for key in settings.MEASUREMENT_ENCRYPTION_KEYS])
