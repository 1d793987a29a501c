"""Conversion of an emergency button press into a nurse call and a video call."""
