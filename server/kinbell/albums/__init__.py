"""Albums and annotated snapshots."""
