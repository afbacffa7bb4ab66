from django.conf import settings
from django.urls import reverse


def build_public_url(view_name: str, *args: object) -> str:
    """Return a page's absolute URL. Its origin is a setting, never the request's `Host` header."""
    return settings.PUBLIC_URL + reverse(view_name, args=args)
