"""Buttons, sensors and TVs mapped to patients."""
