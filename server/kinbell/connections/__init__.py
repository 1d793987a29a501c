"""Socket connection and disconnection."""
