"""Time zone data for the app, whose JavaScript engine cannot enumerate zones."""

from datetime import datetime, timedelta
from functools import cache
from importlib.resources import files
from typing import TypedDict
from zoneinfo import ZoneInfo

from kinbell.clock import get_current_time
from kinbell.threads import run_in_thread


class TimeZoneOption(TypedDict):
    name: str
    utc_offset_minutes: int


def get_utc_offset_minutes(timestamp: datetime, time_zone: ZoneInfo) -> int:
    offset = timestamp.astimezone(time_zone).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


def list_time_zones() -> list[TimeZoneOption]:
    now = get_current_time()
    return [
        {"name": zone.key, "utc_offset_minutes": get_utc_offset_minutes(now, zone)}
        for zone in run_in_thread(_load_time_zones)
    ]


@cache
def _load_time_zones() -> list[ZoneInfo]:
    """Load UTC and the zones of `zone.tab`, which omits deprecated aliases."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    names = [line.split("\t")[2] for line in lines if not line.startswith("#")]
    return [ZoneInfo(name) for name in sorted([*names, "UTC"])]
