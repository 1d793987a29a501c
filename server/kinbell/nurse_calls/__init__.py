"""Nurse calls, their routing and their escalation."""
