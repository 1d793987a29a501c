<resources>
    <string name="app_name" translatable="false">Kinbell</string>
    <string name="channel_alerts">Emergencies and nurse calls</string>
    <string name="channel_calls">Incoming calls</string>
    <string name="channel_notices">Sensor and device notices</string>
    <string name="channel_updates">Missed calls and updates</string>
    <string name="channel_status">Running in the background</string>
    <string name="status_listening">Ready for calls and alerts</string>
    <string name="status_in_call">Call in progress</string>
</resources>
