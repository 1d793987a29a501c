"""Sensor readings and thresholds."""
