"""Notices to staff about sensors and devices, each told once."""
