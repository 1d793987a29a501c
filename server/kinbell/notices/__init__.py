"""Notices to staff about sensors and devices, each sent once."""
