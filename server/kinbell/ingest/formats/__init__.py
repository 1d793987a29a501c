"""Parsers that turn a request body into an `Uplink`."""
