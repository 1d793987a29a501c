"""The push outbox and the stream that delivers it."""
