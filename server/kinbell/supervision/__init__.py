"""Notices about offline devices, low batteries and inactivity."""
