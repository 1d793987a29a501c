"""The development entry point of the recorder, which binds only to DEV_HOST."""

import os
from unittest.mock import patch

from dev_app import app
from kinbell.monitoring.recorder.process import run_recorder

# Without a TURN server, aioice binds to every interface except loopback and has no option for it.
with patch("aioice.ice.get_host_addresses", return_value=[os.environ["DEV_HOST"]]):
    run_recorder(app)
