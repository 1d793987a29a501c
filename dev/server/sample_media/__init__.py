"""Pictures, a video and melodies made in code, for the demo seed and the end-to-end tests."""
