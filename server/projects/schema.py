from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView

from projects.serializers.events import EVENT_SERIALIZERS


def add_event_components(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: object
) -> dict[str, Any]:
    """A drf-spectacular postprocessing hook that adds the socket's events, which have no route."""
    auto_schema = AutoSchema()
    auto_schema.view = APIView(request=None)
    auto_schema.registry = generator.registry

    references = []
    for serializer_class in dict.fromkeys(EVENT_SERIALIZERS.values()):
        component = auto_schema.resolve_serializer(serializer_class, "response")
        component.schema["properties"]["type"]["enum"] = [
            event_type.value
            for event_type, event_serializer_class in EVENT_SERIALIZERS.items()
            if event_serializer_class is serializer_class
        ]
        references.append(component.ref)

    server_event = {"description": "A frame that the server sends on /ws.", "oneOf": references}
    result["components"] = generator.registry.build({"schemas": {"ServerEvent": server_event}})
    return result
