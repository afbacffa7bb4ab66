"""Sends events to users' open sockets, through one channel group per user."""

import asyncio
import json
from collections.abc import Iterable, Mapping
from uuid import UUID

from asgiref.sync import async_to_sync

from core.channel_layers import send_to_groups
from core.services.after_commit import run_after_commit

# Bounds the delay that an unresponsive Redis adds to a request. A process that is merely
# overloaded can take over half a second, and would lose events with a shorter timeout.
PUBLISH_TIMEOUT_SECONDS = 2


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(*, user_ids: Iterable[UUID], event: Mapping[str, object]) -> None:
    """Encode `event` once and send it to every socket of `user_ids` after commit."""
    text = json.dumps(event, ensure_ascii=False, separators=(",", ":"))
    _send_after_commit(user_ids, {"type": "forward.event", "text": text})


def close_sockets(*, user_id: UUID, session_id: UUID) -> None:
    _send_after_commit([user_id], {"type": "close.session", "session_id": str(session_id)})


def _send_after_commit(user_ids: Iterable[UUID], message: dict[str, str]) -> None:
    group_names = [get_group_name(user_id) for user_id in user_ids]

    async def send_with_timeout() -> None:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await send_to_groups(group_names, message)

    run_after_commit(async_to_sync(send_with_timeout), description=f"publish {message['type']}")
