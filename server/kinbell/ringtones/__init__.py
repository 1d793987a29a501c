"""Custom ringtones."""
