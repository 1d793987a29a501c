"""Recorder entry point: `python -m kinbell.recorder`."""

from kinbell.app import create_app
from kinbell.logs import configure_logging
from kinbell.monitoring.recorder.process import run_recorder

if __name__ == "__main__":
    configure_logging()
    run_recorder(create_app())
