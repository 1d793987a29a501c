<resources>
    <string name="channel_alerts">緊急通報とナースコール</string>
    <string name="channel_calls">着信</string>
    <string name="channel_notices">センサーと機器のお知らせ</string>
    <string name="channel_updates">不在着信と対応状況</string>
    <string name="channel_status">バックグラウンドでの動作</string>
    <string name="status_listening">着信と通報を待ち受けています</string>
    <string name="status_in_call">通話中</string>
</resources>
