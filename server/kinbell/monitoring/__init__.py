"""Monitoring cameras and recordings."""
