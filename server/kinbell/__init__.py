"""The Kinbell server."""
