from config.settings.environment import read_email_settings, read_public_url, read_required
from config.settings.single_process import *

DEBUG = True
# A phone reaches the server by the computer's address on the local network.
ALLOWED_HOSTS = ["*"]
PUBLIC_URL = read_public_url(default="http://localhost:8000")
MEDIA_ROOT = read_required("MEDIA_ROOT", default=str(BASE_DIR / "media"))
vars().update(read_email_settings(default="consolemail://"))

# The browser preview is served from another port.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_URLS_REGEX = r"^/api/"
CORS_EXPOSE_HEADERS = ["Retry-After"]
