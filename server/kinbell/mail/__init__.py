"""A transactional outbox for e-mail."""
