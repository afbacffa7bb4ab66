import asyncio
from unittest.mock import AsyncMock, patch

import pytest
from channels.layers import get_channel_layer

from core.channel_layers import FanOutChannelLayer, send_to_groups
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture
def channel_layer():
    return FanOutChannelLayer()


async def join_group(channel_layer, group):
    channel = await channel_layer.new_channel()
    await channel_layer.group_add(group, channel)
    return channel


async def receive_type(channel_layer, channel):
    return (await asyncio.wait_for(channel_layer.receive(channel), TIMEOUT_SECONDS))["type"]


async def test_message_reaches_its_groups_in_every_process(channel_layer):
    other_process_layer = FanOutChannelLayer()
    channel = await join_group(channel_layer, "a")
    other_channel = await join_group(other_process_layer, "b")

    await send_to_groups(["a", "b"], {"type": "first"})

    assert await receive_type(channel_layer, channel) == "first"
    assert await receive_type(other_process_layer, other_channel) == "first"


async def test_message_reaches_no_other_group(channel_layer):
    channel = await join_group(channel_layer, "a")

    await send_to_groups(["b"], {"type": "first"})
    await send_to_groups(["a"], {"type": "second"})

    assert await receive_type(channel_layer, channel) == "second"


async def test_each_channel_receives_a_message_once(channel_layer):
    channels = await asyncio.gather(join_group(channel_layer, "a"), join_group(channel_layer, "a"))

    await send_to_groups(["a"], {"type": "first"})
    await send_to_groups(["a"], {"type": "second"})

    for channel in channels:
        assert [await receive_type(channel_layer, channel) for _ in range(2)] == ["first", "second"]


async def test_failed_subscription_is_repeated_for_the_next_channel(channel_layer):
    failing_group_add = AsyncMock(side_effect=ConnectionError)
    with (
        patch.object(get_channel_layer(), "group_add", failing_group_add),
        pytest.raises(ConnectionError),
    ):
        await join_group(channel_layer, "a")
    channel = await join_group(channel_layer, "a")

    await send_to_groups(["a"], {"type": "first"})

    assert await receive_type(channel_layer, channel) == "first"


async def test_channel_is_freed_when_it_leaves_its_group(channel_layer):
    await channel_layer.group_discard("a", await join_group(channel_layer, "a"))

    assert (len(channel_layer.groups), len(channel_layer.channels)) == (0, 0)
