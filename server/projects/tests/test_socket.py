import json
from unittest.mock import Mock

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession
from projects import consumers
from tests.support.api import ApiClient, get_json
from tests.support.clock import advance_clock
from tests.support.rate_limits import set_rate_limit
from tests.support.requests import send_message
from tests.support.sockets import TIMEOUT_SECONDS

PONG = {"type": "pong"}


def build_typing_frame(project):
    return json.dumps({"type": "typing", "projectId": str(project.id)})


async def test_handshake_selects_the_bearer_subprotocol(owner_api, open_socket):
    socket = await open_socket(owner_api.access_token)

    assert socket.subprotocol == "bearer"


async def test_member_receives_a_sent_message(project, owner_api, client_api, open_socket):
    socket = await open_socket(client_api.access_token)

    message = get_json(await sync_to_async(send_message)(owner_api, project))

    assert (await socket.receive_event())["message"] == message


async def test_non_member_receives_nothing(project, owner_api, non_member_api, open_socket):
    socket = await open_socket(non_member_api.access_token)

    await sync_to_async(send_message)(owner_api, project)

    assert await socket.send_ping() == PONG


@pytest.mark.parametrize("access_token", [None, "not-a-token"])
async def test_invalid_token_closes_with_4401(open_socket, access_token):
    socket = await open_socket(access_token)

    assert await socket.receive_close_code() == 4401


async def test_token_of_an_ended_session_closes_with_4401(owner_api, open_socket):
    await sync_to_async(owner_api.post)("/auth/sign-out")

    socket = await open_socket(owner_api.access_token)

    assert await socket.receive_close_code() == 4401


async def test_expiry_of_the_token_closes_with_4401(owner_api, open_socket, time_machine):
    time_machine.move_to(AccessToken(owner_api.access_token)["exp"] - 0.05, tick=False)

    socket = await open_socket(owner_api.access_token)

    assert await socket.receive_close_code() == 4401


async def test_sign_out_closes_only_the_socket_of_that_device(owner, owner_api, open_socket):
    tablet_api = await sync_to_async(ApiClient.sign_in_as)(owner)
    phone_socket = await open_socket(owner_api.access_token)
    tablet_socket = await open_socket(tablet_api.access_token)

    await sync_to_async(owner_api.post)("/auth/sign-out")

    assert await phone_socket.receive_close_code() == 4401
    assert await tablet_socket.send_ping() == PONG


async def test_session_that_ended_without_an_event_receives_nothing_after_3_minutes(
    project, owner_api, member, member_api, open_socket
):
    socket = await open_socket(member_api.access_token)
    await DeviceSession.objects.filter(user=member).adelete()

    with advance_clock(minutes=3):
        await sync_to_async(send_message)(owner_api, project)

        assert await socket.receive_close_code() == 4401


async def test_session_that_ended_without_an_event_cannot_type_after_3_minutes(
    project, member, member_api, open_socket
):
    socket = await open_socket(member_api.access_token)
    await DeviceSession.objects.filter(user=member).adelete()

    with advance_clock(minutes=3):
        await socket.send_frame(build_typing_frame(project))

        assert await socket.receive_close_code() == 4401


async def test_session_is_read_once_for_a_burst_of_events(
    project, owner_api, member_api, open_socket, monkeypatch
):
    socket = await open_socket(member_api.access_token)
    get_device_session = Mock(wraps=consumers.get_device_session)
    monkeypatch.setattr(consumers, "get_device_session", get_device_session)

    with advance_clock(minutes=3):
        for _ in range(3):
            await sync_to_async(send_message)(owner_api, project)
            await socket.receive_event()

    assert get_device_session.call_count == 1


async def test_account_deletion_closes_the_socket(member_api, open_socket):
    socket = await open_socket(member_api.access_token)

    await sync_to_async(member_api.delete)("/me")

    assert await socket.receive_close_code() == 4401


@pytest.mark.parametrize(
    "frame",
    [
        b'{"type": "ping"}',
        "ping",
        "null",
        "[" * 1024,
        '{"type": "forward.event"}',
        '{"type": "typing"}',
        '{"type": "typing", "projectId": "abc"}',
        '{"type": "ping"}'.ljust(1025),
    ],
)
async def test_invalid_frame_closes_that_socket_only(owner_api, open_socket, frame):
    socket = await open_socket(owner_api.access_token)
    other_socket = await open_socket(owner_api.access_token)

    await socket.send_frame(frame)

    assert await socket.receive_close_code() == 4400
    assert await other_socket.send_ping() == PONG


async def test_closed_socket_leaves_no_subscription(owner_api, open_socket):
    socket = await open_socket(owner_api.access_token)

    await socket.send_frame("invalid")
    await socket.wait(TIMEOUT_SECONDS)

    assert get_channel_layer("sockets").groups == {}


async def test_typing_reaches_the_other_members(project, owner, owner_api, client_api, open_socket):
    owner_socket = await open_socket(owner_api.access_token)
    client_socket = await open_socket(client_api.access_token)

    await owner_socket.send_frame(build_typing_frame(project))

    assert await client_socket.receive_event() == {
        "type": "typing",
        "projectId": str(project.id),
        "userId": str(owner.id),
    }
    assert await owner_socket.send_ping() == PONG


async def test_typing_of_a_non_member_is_ignored(
    project, owner, non_member_api, open_socket, event_recorder
):
    socket = await open_socket(non_member_api.access_token)

    await socket.send_frame(build_typing_frame(project))

    assert await socket.send_ping() == PONG
    assert event_recorder.list_types(owner) == []


async def test_typing_beyond_the_limit_is_dropped(
    project, owner_api, member, open_socket, event_recorder, settings
):
    set_rate_limit(settings, "typing_frames_per_socket", 2)
    socket = await open_socket(owner_api.access_token)

    for _ in range(5):
        await socket.send_frame(build_typing_frame(project))

    assert await socket.send_ping() == PONG
    assert event_recorder.list_types(member) == ["typing", "typing"]
