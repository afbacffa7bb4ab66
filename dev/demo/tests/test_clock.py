from datetime import datetime

import pytest

from demo.clock import get_last_activity_time


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-01-08T00:01Z", "2027-01-07T17:38Z"),
        ("2027-01-08T05:00Z", "2027-01-07T17:38Z"),
        ("2027-01-08T09:41Z", "2027-01-08T09:38Z"),
        ("2027-01-08T22:00Z", "2027-01-08T17:38Z"),
    ],
)
def test_last_activity_is_in_past_working_hours(now, expected):
    assert get_last_activity_time(datetime.fromisoformat(now)) == datetime.fromisoformat(expected)
