"""Delivery of committed events to the sockets of every server process."""
