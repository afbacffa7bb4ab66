import asyncio
from unittest.mock import AsyncMock, patch

import pytest
from channels.layers import get_channel_layer

from core.channel_layers import FanOutChannelLayer, send_to_groups
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture
def layer():
    return FanOutChannelLayer()


async def join_group(layer, group):
    channel = await layer.new_channel()
    await layer.group_add(group, channel)
    return channel


async def receive_type(layer, channel):
    return (await asyncio.wait_for(layer.receive(channel), TIMEOUT_SECONDS))["type"]


async def test_message_reaches_its_groups_in_every_process(layer):
    other_process_layer = FanOutChannelLayer()
    channel = await join_group(layer, "a")
    other_channel = await join_group(other_process_layer, "b")

    await send_to_groups(["a", "b"], {"type": "first"})

    assert await receive_type(layer, channel) == "first"
    assert await receive_type(other_process_layer, other_channel) == "first"


async def test_message_reaches_no_other_group(layer):
    channel = await join_group(layer, "a")

    await send_to_groups(["b"], {"type": "first"})
    await send_to_groups(["a"], {"type": "second"})

    assert await receive_type(layer, channel) == "second"


async def test_each_channel_receives_a_message_once(layer):
    channels = await asyncio.gather(join_group(layer, "a"), join_group(layer, "a"))

    await send_to_groups(["a"], {"type": "first"})
    await send_to_groups(["a"], {"type": "second"})

    for channel in channels:
        assert [await receive_type(layer, channel) for _ in range(2)] == ["first", "second"]


async def test_failed_subscription_is_repeated_for_the_next_channel(layer):
    failing_group_add = AsyncMock(side_effect=ConnectionError)
    with (
        patch.object(get_channel_layer(), "group_add", failing_group_add),
        pytest.raises(ConnectionError),
    ):
        await join_group(layer, "a")
    channel = await join_group(layer, "a")

    await send_to_groups(["a"], {"type": "first"})

    assert await receive_type(layer, channel) == "first"


async def test_channel_is_freed_when_it_leaves_its_group(layer):
    await layer.group_discard("a", await join_group(layer, "a"))

    assert (len(layer.groups), len(layer.channels)) == (0, 0)
