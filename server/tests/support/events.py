import json

from core.services.events import get_group_name


class EventRecorder:
    """Records what would be sent to sockets, in place of the channel layer."""

    def __init__(self):
        self.messages = []

    async def group_send(self, _, envelope):
        self.messages += [(group_name, envelope["message"]) for group_name in envelope["groups"]]

    def list_events(self, user, event_type=None):
        events = [
            json.loads(message["text"])
            for group_name, message in self.messages
            if group_name == get_group_name(user.id) and "text" in message
        ]
        return [event for event in events if event_type in (None, event["type"])]

    def list_types(self, user):
        return [event["type"] for event in self.list_events(user)]

    def clear(self):
        self.messages.clear()
