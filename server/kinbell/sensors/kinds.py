"""What each kind of sensor measures: units, possible values and default thresholds."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from enum import StrEnum

from marshmallow import ValidationError


class SensorKind(StrEnum):
    PULSE = "pulse"
    SPO2 = "spo2"
    TEMPERATURE = "temperature"
    SYSTOLIC = "systolic"
    DIASTOLIC = "diastolic"
    RESPIRATION = "respiration"
    CO2 = "co2"
    MOTION = "motion"


@dataclass(frozen=True)
class Quantity:
    unit: str
    # Spellings of `unit`, after `_normalize_unit`. An empty string makes the unit optional.
    unit_aliases: tuple[str, ...]
    valid_range: tuple[float, float]
    default_thresholds: tuple[float | None, float | None]
    # How far inside a threshold a value must be to end an excursion immediately.
    hysteresis: float
    conversions: Mapping[str, Callable[[float], float]] = field(default_factory=dict)


def _convert_fahrenheit(value: float) -> float:
    return (value - 32) / 1.8


_PER_MINUTE = ("", "bpm", "/min", "1/min", "min-1", "回/分", "/分")
_KILOPASCALS = {"kpa": lambda value: value * 7.50062}

QUANTITIES = {
    SensorKind.PULSE: Quantity(
        unit="bpm",
        unit_aliases=(*_PER_MINUTE, "beat/min", "beats/min", "拍/分"),
        valid_range=(0, 350),
        default_thresholds=(50, 110),
        hysteresis=3,
    ),
    SensorKind.SPO2: Quantity(
        unit="%",
        unit_aliases=("", "%", "percent", "%spo2"),
        valid_range=(0, 100),
        default_thresholds=(92, None),
        hysteresis=1,
    ),
    SensorKind.TEMPERATURE: Quantity(
        unit="°C",
        unit_aliases=("c", "cel", "celsius", "度"),
        valid_range=(20, 46),
        default_thresholds=(35, 37.8),
        hysteresis=0.2,
        conversions={"f": _convert_fahrenheit, "fahrenheit": _convert_fahrenheit},
    ),
    SensorKind.SYSTOLIC: Quantity(
        unit="mmHg",
        unit_aliases=("mmhg",),
        valid_range=(20, 350),
        default_thresholds=(90, 180),
        hysteresis=5,
        conversions=_KILOPASCALS,
    ),
    SensorKind.DIASTOLIC: Quantity(
        unit="mmHg",
        unit_aliases=("mmhg",),
        valid_range=(10, 250),
        default_thresholds=(50, 110),
        hysteresis=5,
        conversions=_KILOPASCALS,
    ),
    SensorKind.RESPIRATION: Quantity(
        unit="/min",
        unit_aliases=(*_PER_MINUTE, "rpm", "brpm", "breath/min", "breaths/min"),
        valid_range=(0, 120),
        default_thresholds=(9, 24),
        hysteresis=1,
    ),
    SensorKind.CO2: Quantity(
        unit="ppm",
        unit_aliases=("", "ppm", "ppmv"),
        valid_range=(0, 50_000),
        default_thresholds=(None, 1500),
        hysteresis=100,
        conversions={"%": lambda value: value * 10_000},
    ),
    SensorKind.MOTION: Quantity(
        unit="count",
        unit_aliases=("", "count", "events", "回"),
        valid_range=(0, 65_535),
        default_thresholds=(None, None),
        hysteresis=0,
    ),
}


def convert_value(kind: SensorKind, value: float, unit: str) -> float:
    """Return `value` in the standard unit of `kind`, or raise `ValidationError`."""
    quantity = QUANTITIES[kind]
    alias = _normalize_unit(unit)
    if alias in quantity.conversions:
        value = quantity.conversions[alias](value)
    elif alias not in quantity.unit_aliases:
        raise ValidationError(f'Unknown unit "{unit}" for {kind}; use "{quantity.unit}".', "unit")
    minimum, maximum = quantity.valid_range
    if not minimum <= value <= maximum:
        raise ValidationError(
            f"{kind} {value:g} is outside {minimum} to {maximum} {quantity.unit}.", "value"
        )
    # Rounded as the app displays it, so that a displayed value never contradicts its level.
    return round(value, 1 if kind == SensorKind.TEMPERATURE else 0)


def _normalize_unit(unit: str) -> str:
    """Fold case and width, and drop spaces, degree markers and UCUM brackets."""
    text = unicodedata.normalize("NFKC", unit.replace("º", "°")).lower()
    text = re.sub(r"[\s°\[\]{}]|deg(rees?)?", "", text)
    return re.sub(r"(/|per)min(ute)?$", "/min", text)
