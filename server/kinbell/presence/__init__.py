"""Online state of members, derived from their sockets."""
