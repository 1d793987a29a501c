"""Removal of members and accounts, and revocation of sessions."""
