"""Delivers one published message to the groups of many users.

Publishing to each group would cost a round trip to Redis per recipient. Instead, every process
receives each message once, with the names of its groups, and hands it to its own sockets.
"""

import asyncio
from collections import defaultdict
from typing import Any
from uuid import uuid4
from weakref import WeakValueDictionary

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import BaseChannelLayer, channel_layers

ALL_PROCESSES_GROUP = "processes"

Message = dict[str, Any]


async def send_to_groups(groups: list[str], message: Message) -> None:
    envelope = {"groups": groups, "message": message}
    await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(ALL_PROCESSES_GROUP, envelope)


class FanOutChannelLayer(BaseChannelLayer):
    """The channel layer of this process's sockets, which receives from `send_to_groups`."""

    extensions = ["groups"]

    def __init__(self) -> None:
        super().__init__()
        # A queue exists for as long as it is in a group or `receive` is waiting for it.
        self.channels = WeakValueDictionary[str, asyncio.Queue[Message]]()
        self.groups = defaultdict[str, set[asyncio.Queue[Message]]](set)
        self.fan_out_task: asyncio.Task[None] | None = None
        self.subscription_lock = asyncio.Lock()

    async def new_channel(self) -> str:
        return uuid4().hex

    async def receive(self, channel: str) -> Message:
        return await self._get_queue(channel).get()

    async def group_add(self, group: str, channel: str) -> None:
        self.groups[group].add(self._get_queue(channel))
        await self._subscribe_process()

    async def group_discard(self, group: str, channel: str) -> None:
        self.groups[group].discard(self._get_queue(channel))
        if not self.groups[group]:
            del self.groups[group]

    def _get_queue(self, channel: str) -> asyncio.Queue[Message]:
        return self.channels.setdefault(channel, asyncio.Queue())

    async def _subscribe_process(self) -> None:
        async with self.subscription_lock:
            if self.fan_out_task is None or self.fan_out_task.done():
                default_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
                process_channel = await default_layer.new_channel()
                await default_layer.group_add(ALL_PROCESSES_GROUP, process_channel)
                self.fan_out_task = asyncio.create_task(self._fan_out_messages(process_channel))

    async def _fan_out_messages(self, process_channel: str) -> None:
        while True:
            envelope = await channel_layers[DEFAULT_CHANNEL_LAYER].receive(process_channel)
            for group in envelope["groups"]:
                for queue in self.groups.get(group, ()):
                    queue.put_nowait(envelope["message"])
