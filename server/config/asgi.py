import gc

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

# Django must be set up before the imports below load any model.
django.setup()

from core.http_handler import ThreadPoolHandler  # noqa: E402
from core.middleware import BodyLimitMiddleware, NoStoreMiddleware  # noqa: E402
from projects.consumers import EventConsumer  # noqa: E402

# With 2,000 sockets, the default of 700 stops the process for a full collection twice a minute.
gc.set_threshold(10_000)

UPLOAD_PATH_PATTERN = r"/api/v1/projects/[^/]+/(documents|change-orders)"

http_application = BodyLimitMiddleware(
    NoStoreMiddleware(ThreadPoolHandler()), upload_path_pattern=UPLOAD_PATH_PATTERN
)
# Django's type stubs do not know that Channels also routes ASGI applications with `path`.
websocket_application = URLRouter(
    [
        path("ws", EventConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
