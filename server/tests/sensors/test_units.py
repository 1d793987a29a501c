import pytest
from marshmallow import ValidationError

from kinbell.sensors.kinds import SensorKind, convert_value


@pytest.mark.parametrize(
    ("kind", "value", "units", "expected"),
    [
        ("temperature", 36.6, ["°C", "℃", "C", "Cel", "degC", "degrees Celsius", "ºC"], 36.6),
        ("temperature", 98.6, ["°F", "℉", "[degF]", "Fahrenheit"], 37),
        ("pulse", 72, ["", "BPM", "/min", "{beats}/min", "beats per minute", "回\uff0f分"], 72),
        ("spo2", 97, ["%", "\uff05", "percent"], 97),
        ("systolic", 128, ["mmHg", "mm[Hg]", "mm Hg"], 128),
        ("diastolic", 10.7, ["kPa"], 80),
        ("respiration", 16, ["breaths/minute", "rpm"], 16),
        ("co2", 0.12, ["%"], 1200),
    ],
)
def test_unit_spellings_give_the_standard_value(kind, value, units, expected):
    assert {convert_value(SensorKind(kind), value, unit) for unit in units} == {expected}


@pytest.mark.parametrize(
    ("kind", "value", "unit", "message"),
    [
        ("temperature", 36.6, "", "Unknown unit"),
        ("co2", 900, "bpm", '"bpm"'),
        ("temperature", 98.6, "°C", "outside"),
        ("co2", 65535, "ppm", "outside"),
    ],
)
def test_ambiguous_or_impossible_value_is_refused(kind, value, unit, message):
    with pytest.raises(ValidationError, match=message):
        convert_value(SensorKind(kind), value, unit)
