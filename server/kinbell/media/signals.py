from blinker import Signal

video_processed = Signal("A Media (the sender) became ready or failed. Receivers must not commit.")
