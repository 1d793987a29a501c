"""Accounts, passwords and device sessions."""
