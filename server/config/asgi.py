import gc

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

# Django must be set up before the imports below load any model.
django_application = get_asgi_application()

from core.middleware import (  # noqa: E402
    BodyLimitMiddleware,
    ConcurrencyLimitMiddleware,
    NoStoreMiddleware,
)
from projects.consumers import EventConsumer  # noqa: E402

# With 2,000 sockets, the default of 700 stops the process for a full collection twice a minute.
gc.set_threshold(10_000)

UPLOAD_PATH_PATTERN = r"/api/v1/projects/[^/]+/(documents|change-orders)"
# More than the database pool, because a request that waits for the measurement provider or the
# object store holds no connection.
MAX_ACTIVE_REQUESTS = 64

http_application = BodyLimitMiddleware(
    ConcurrencyLimitMiddleware(NoStoreMiddleware(django_application), limit=MAX_ACTIVE_REQUESTS),
    upload_path_pattern=UPLOAD_PATH_PATTERN,
)
# Django's type stubs do not know that Channels also routes ASGI applications with `path`.
websocket_application = URLRouter(
    [
        path("ws", EventConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
