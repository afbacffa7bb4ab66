"""Backdates the demo into local working hours that are never in the future."""

from datetime import datetime, time, timedelta

from time_machine import Traveller

WORKDAY_START = time(7, 0)
WORKDAY_END = time(17, 38)
LAST_WORKING_WEEKDAY = 4


def get_last_activity_time(now: datetime) -> datetime:
    """Return the latest time within working hours that is at least three minutes before `now`."""
    latest = now - timedelta(minutes=3)
    workday_end = datetime.combine(latest.date(), WORKDAY_END, now.tzinfo)
    if latest.time() < WORKDAY_START:
        return workday_end - timedelta(days=1)
    return min(latest, workday_end)


class Clock:
    """Sets the time that the server's services see, relative to the demo's last activity."""

    def __init__(self, traveller: Traveller, *, now: datetime) -> None:
        self._traveller = traveller
        self._last_activity_time = get_last_activity_time(now)

    def set_workdays_ago(self, workday_count: int, clock_time: str) -> None:
        day = self._last_activity_time.date()
        for _ in range(workday_count):
            day -= timedelta(days=1)
            while day.weekday() > LAST_WORKING_WEEKDAY:
                day -= timedelta(days=1)
        self._traveller.move_to(datetime.combine(day, time.fromisoformat(clock_time)).timestamp())

    def set_minutes_ago(self, minutes: int) -> None:
        self._traveller.move_to((self._last_activity_time - timedelta(minutes=minutes)).timestamp())

    def advance_minutes(self, minutes: int) -> None:
        self._traveller.shift(timedelta(minutes=minutes))
