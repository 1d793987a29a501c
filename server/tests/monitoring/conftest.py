import shutil

import pytest

from kinbell.monitoring.recorder import spool
from tests.support.calls import connect_device
from tests.support.monitoring import (
    connect_camera,
    list_recordings,
    publish_segments,
    report_recorder_running,
    start_recording,
    write_segment,
)


@pytest.fixture
def viewer(staff):
    return connect_device(staff)


@pytest.fixture
def camera(admin, patient):
    return connect_camera(admin, patient)


@pytest.fixture
def recording_stream_id(app, viewer, camera):
    report_recorder_running(app)
    return start_recording(viewer, camera)


@pytest.fixture
def spool_directory(app):
    with app.app_context():
        directory = spool.get_spool_directory()
    directory.mkdir()
    yield directory
    shutil.rmtree(directory)


@pytest.fixture
def recording(app, staff, spool_directory, recording_stream_id):
    write_segment(spool_directory, recording_stream_id)
    publish_segments(app)
    return list_recordings(staff)[0]
