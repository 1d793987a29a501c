"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ja", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_email_confirmed", sa.Boolean(), nullable=False),
        sa.Column("reset_code_digest", sa.Text(), nullable=True),
        sa.Column("reset_code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "deleted_directories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_directories")),
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("phone_number", sa.Text(), nullable=False),
        sa.Column("conference_url", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_index(
        op.f("ix_outgoing_mail_next_attempt_at"), "outgoing_mail", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "recorder_status",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_free_space", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recorder_status")),
    )
    op.create_table(
        "web_processes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("healthy_since", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_web_processes")),
    )
    op.create_table(
        "worker_heartbeats",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_worker_heartbeats")),
    )
    op.create_table(
        "gateway_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("secret_digest", sa.Text(), nullable=False),
        sa.Column("secret_suffix", sa.Text(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_gateway_keys_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gateway_keys")),
        sa.UniqueConstraint("secret_digest", name=op.f("uq_gateway_keys_secret_digest")),
    )
    op.create_index(op.f("ix_gateway_keys_group_id"), "gateway_keys", ["group_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("patient", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "clock_style",
            sa.Enum(
                "digital", "digitalDate", "analog", name="clockstyle", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("phone_number", sa.Text(), nullable=False),
        sa.Column("entry_notes", sa.Text(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column("ringtone_id", sa.Uuid(), nullable=True),
        sa.Column(
            "presence",
            sa.Enum("online", "offline", name="presence", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "idle",
                "ringing",
                "missed",
                "held",
                "inCall",
                name="memberstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("missed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_spoke_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("call_partner_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_members_account_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_members_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_account_id"), "members", ["account_id"], unique=False)
    op.create_index(op.f("ix_members_group_id"), "members", ["group_id"], unique=False)
    op.create_table(
        "push_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("collapse_key", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_push_outbox_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_outbox")),
    )
    op.create_index(op.f("ix_push_outbox_created_at"), "push_outbox", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_push_outbox_group_id_id"), "push_outbox", ["group_id", "id"], unique=False
    )
    op.create_table(
        "recording_retention_policies",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("retention_days", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_recording_retention_policies_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("group_id", name=op.f("pk_recording_retention_policies")),
    )
    op.create_table(
        "unknown_devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column(
            "gateway_format",
            sa.Enum(
                "kinbell",
                "thingsStack",
                "chirpStack",
                "enOcean",
                name="gatewayformat",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_pressed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_unknown_devices_group_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unknown_devices")),
        sa.UniqueConstraint(
            "group_id", "external_id", name=op.f("uq_unknown_devices_group_id_external_id")
        ),
    )
    op.create_index(
        op.f("ix_unknown_devices_group_id"), "unknown_devices", ["group_id"], unique=False
    )
    op.create_index(
        op.f("ix_unknown_devices_group_id_last_seen_at"),
        "unknown_devices",
        ["group_id", "last_seen_at"],
        unique=False,
    )
    op.create_table(
        "albums",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("cover_media_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_albums_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["members.id"], name=op.f("fk_albums_patient_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_albums")),
    )
    op.create_index(op.f("ix_albums_group_id"), "albums", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_albums_group_id_updated_at_id"),
        "albums",
        ["group_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_albums_patient_id_updated_at_id"),
        "albums",
        ["patient_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "auto_answer_rules",
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["members.id"],
            name=op.f("fk_auto_answer_rules_patient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["members.id"],
            name=op.f("fk_auto_answer_rules_staff_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("patient_id", "staff_id", name=op.f("pk_auto_answer_rules")),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column(
            "device_kind",
            sa.Enum("phone", "tv", name="devicekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_device_sessions_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_device_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
        sa.UniqueConstraint("push_token", name=op.f("uq_device_sessions_push_token")),
    )
    op.create_index(
        op.f("ix_device_sessions_account_id"), "device_sessions", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_device_sessions_member_id"), "device_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "inactivity_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("hours", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_inactivity_rules_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["members.id"],
            name=op.f("fk_inactivity_rules_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inactivity_rules")),
        sa.UniqueConstraint("patient_id", name=op.f("uq_inactivity_rules_patient_id")),
    )
    op.create_index(
        op.f("ix_inactivity_rules_group_id"), "inactivity_rules", ["group_id"], unique=False
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("patient", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by_id"],
            ["members.id"],
            name=op.f("fk_invites_created_by_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_invites_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["members.id"], name=op.f("fk_invites_patient_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_digest", name=op.f("uq_invites_code_digest")),
    )
    op.create_index(op.f("ix_invites_group_id"), "invites", ["group_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "avatar",
                "photo",
                "snapshot",
                "video",
                "ringtone",
                "recording",
                name="mediakind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "processing", "ready", "failed", name="mediastate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_media_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["members.id"], name=op.f("fk_media_subject_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["members.id"], name=op.f("fk_media_uploader_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
        sa.UniqueConstraint(
            "uploader_id", "client_id", name=op.f("uq_media_uploader_id_client_id")
        ),
    )
    op.create_index(op.f("ix_media_expires_at"), "media", ["expires_at"], unique=False)
    op.create_index(op.f("ix_media_group_id"), "media", ["group_id"], unique=False)
    op.create_index(op.f("ix_media_next_attempt_at"), "media", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_media_subject_id"), "media", ["subject_id"], unique=False)
    op.create_table(
        "bluetooth_presses",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("press_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_bluetooth_presses_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "press_id", name=op.f("pk_bluetooth_presses")),
    )
    op.create_table(
        "camera_streams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("live", "recording", name="streamkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.Column("device_member_id", sa.Uuid(), nullable=False),
        sa.Column("started_by_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_session_id", sa.Uuid(), nullable=True),
        sa.Column("segment_minutes", sa.Integer(), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "stopped",
                "touched",
                "call",
                "disabled",
                "revoked",
                "disconnected",
                "notOnScreen",
                "cameraDenied",
                "cameraUnavailable",
                "mediaFailed",
                "storageFull",
                "recorderFailed",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["camera_id"],
            ["device_sessions.id"],
            name=op.f("fk_camera_streams_camera_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_member_id"],
            ["members.id"],
            name=op.f("fk_camera_streams_device_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_camera_streams_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["started_by_id"],
            ["members.id"],
            name=op.f("fk_camera_streams_started_by_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["viewer_session_id"],
            ["device_sessions.id"],
            name=op.f("fk_camera_streams_viewer_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_camera_streams")),
    )
    op.create_index(
        "ix_camera_streams_active",
        "camera_streams",
        ["group_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_camera_streams_group_id"), "camera_streams", ["group_id"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "pushButton",
                "btButton",
                "nurseCall",
                "vital",
                "motion",
                "co2",
                "tv",
                name="devicetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column(
            "enocean_profile",
            sa.Enum(
                "F6-01-01",
                "F6-02-01",
                "F6-02-02",
                "F6-02-04",
                "A5-07-01",
                "A5-07-02",
                "A5-07-03",
                "A5-09-04",
                "A5-09-08",
                "A5-09-09",
                name="enoceanprofile",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("silence_timeout_hours", sa.Integer(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reports_regularly", sa.Boolean(), nullable=False),
        sa.Column("battery_percent", sa.Integer(), nullable=True),
        sa.Column("battery_volts", sa.Double(), nullable=True),
        sa.Column("is_battery_low", sa.Boolean(), nullable=False),
        sa.Column("test_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_devices_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["members.id"], name=op.f("fk_devices_patient_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint(
            "group_id", "external_id", name=op.f("uq_devices_group_id_external_id")
        ),
    )
    op.create_index(op.f("ix_devices_group_id"), "devices", ["group_id"], unique=False)
    op.create_index(op.f("ix_devices_patient_id"), "devices", ["patient_id"], unique=False)
    op.create_index(op.f("ix_devices_session_id"), "devices", ["session_id"], unique=False)
    op.create_table(
        "enabled_cameras",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("is_in_camera_mode", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_enabled_cameras_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_enabled_cameras")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=True),
        sa.Column("show_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_messages_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["members.id"], name=op.f("fk_messages_patient_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["members.id"], name=op.f("fk_messages_sender_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["media.id"], name=op.f("fk_messages_video_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
        sa.UniqueConstraint("video_id", name=op.f("uq_messages_video_id")),
    )
    op.create_index(op.f("ix_messages_group_id"), "messages", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_messages_group_id_show_until_id"),
        "messages",
        ["group_id", "show_until", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_patient_id_show_until_id"),
        "messages",
        ["patient_id", "show_until", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_messages_show_until"), "messages", ["show_until"], unique=False)
    op.create_table(
        "push_registrations",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("can_notify", sa.Boolean(), nullable=False),
        sa.Column("can_use_full_screen", sa.Boolean(), nullable=False),
        sa.Column("is_battery_exempt", sa.Boolean(), nullable=False),
        sa.Column("stream_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_push_registrations_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_registrations")),
    )
    op.create_table(
        "ringtones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("slot", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("slot BETWEEN 1 AND 5", name=op.f("ck_ringtones_slot_range")),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_ringtones_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_ringtones_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_ringtones_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ringtones")),
        sa.UniqueConstraint("media_id", name=op.f("uq_ringtones_media_id")),
        sa.UniqueConstraint("member_id", "slot", name=op.f("uq_ringtones_member_id_slot")),
    )
    op.create_index(op.f("ix_ringtones_group_id"), "ringtones", ["group_id"], unique=False)
    op.create_table(
        "socket_connections",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("process_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_socket_connections_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_process_id"), "socket_connections", ["process_id"], unique=False
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "camera_access_log",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "enabled",
                "disabled",
                "watched",
                "recorded",
                "openedRecording",
                "deletedRecording",
                name="accessaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("camera_id", sa.Uuid(), nullable=False),
        sa.Column("device_member_id", sa.Uuid(), nullable=False),
        sa.Column("stream_id", sa.Uuid(), nullable=True),
        sa.Column("recording_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["camera_id"],
            ["device_sessions.id"],
            name=op.f("fk_camera_access_log_camera_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_member_id"],
            ["members.id"],
            name=op.f("fk_camera_access_log_device_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_camera_access_log_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_camera_access_log_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stream_id"],
            ["camera_streams.id"],
            name=op.f("fk_camera_access_log_stream_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_camera_access_log")),
    )
    op.create_index(
        op.f("ix_camera_access_log_group_id"), "camera_access_log", ["group_id"], unique=False
    )
    op.create_index(
        op.f("ix_camera_access_log_group_id_created_at_id"),
        "camera_access_log",
        ["group_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_camera_access_log_stream_id"), "camera_access_log", ["stream_id"], unique=False
    )
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "excursion",
                "fault",
                "offline",
                "lowBattery",
                "silence",
                "inactivity",
                name="noticekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_notices_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_notices_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["members.id"], name=op.f("fk_notices_patient_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(op.f("ix_notices_device_id"), "notices", ["device_id"], unique=False)
    op.create_index(op.f("ix_notices_group_id"), "notices", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_notices_kind_subject_id"),
        "notices",
        ["kind", "subject_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "nurse_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("emergency", "nurseCall", name="nursecallkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "acknowledged",
                "closed",
                name="nursecallstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source_type",
            sa.Enum(
                "pushButton",
                "btButton",
                "nurseCall",
                "vital",
                "motion",
                "co2",
                "tv",
                name="devicetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("source_label", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pressed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("press_count", sa.Integer(), nullable=False),
        sa.Column("recipient_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("mailed_staff_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_escalated", sa.Boolean(), nullable=False),
        sa.Column(
            "no_call_reason",
            sa.Enum(
                "noAnswer",
                "declined",
                "patientHungUp",
                "patientOffline",
                "patientInCall",
                "noStaffReachable",
                "mediaFailed",
                "callFailed",
                name="nocallreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("alert_count", sa.Integer(), nullable=False),
        sa.Column("last_alert_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_alert_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_by_id", sa.Uuid(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'open') = (next_alert_at IS NOT NULL)",
            name=op.f("ck_nurse_calls_open_has_deadline"),
        ),
        sa.ForeignKeyConstraint(
            ["acknowledged_by_id"],
            ["members.id"],
            name=op.f("fk_nurse_calls_acknowledged_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["closed_by_id"],
            ["members.id"],
            name=op.f("fk_nurse_calls_closed_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_nurse_calls_device_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_nurse_calls_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"],
            ["members.id"],
            name=op.f("fk_nurse_calls_patient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_nurse_calls")),
    )
    op.create_index(
        op.f("ix_nurse_calls_acknowledged_by_id_received_at_id"),
        "nurse_calls",
        ["acknowledged_by_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_nurse_calls_device_id"), "nurse_calls", ["device_id"], unique=False)
    op.create_index(op.f("ix_nurse_calls_group_id"), "nurse_calls", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_nurse_calls_group_id_received_at_id"),
        "nurse_calls",
        ["group_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_nurse_calls_group_id_state_received_at"),
        "nurse_calls",
        ["group_id", "state", "received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_nurse_calls_next_alert_at"),
        "nurse_calls",
        ["next_alert_at"],
        unique=False,
        postgresql_where=sa.text("next_alert_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_nurse_calls_patient_id_kind_acknowledged_at"),
        "nurse_calls",
        ["patient_id", "kind", "acknowledged_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_nurse_calls_patient_id_received_at_id"),
        "nurse_calls",
        ["patient_id", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_nurse_calls_open_emergency",
        "nurse_calls",
        ["patient_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open' AND kind = 'emergency'"),
    )
    op.create_table(
        "nurse_routes",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("staff_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_nurse_routes_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_nurse_routes")),
    )
    op.create_table(
        "recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("stream_id", sa.Uuid(), nullable=False),
        sa.Column("device_member_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_member_id"],
            ["members.id"],
            name=op.f("fk_recordings_device_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_recordings_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_recordings_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["stream_id"],
            ["camera_streams.id"],
            name=op.f("fk_recordings_stream_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recordings")),
        sa.UniqueConstraint("media_id", name=op.f("uq_recordings_media_id")),
        sa.UniqueConstraint(
            "stream_id", "started_at", name=op.f("uq_recordings_stream_id_started_at")
        ),
    )
    op.create_index(
        op.f("ix_recordings_device_member_id_started_at_id"),
        "recordings",
        ["device_member_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_recordings_group_id"), "recordings", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_recordings_group_id_started_at_id"),
        "recordings",
        ["group_id", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "sensor_readings",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "pulse",
                "spo2",
                "temperature",
                "systolic",
                "diastolic",
                "respiration",
                "co2",
                "motion",
                name="sensorkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("measured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_sensor_readings_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "device_id", "kind", "measured_at", name=op.f("pk_sensor_readings")
        ),
    )
    op.create_index(
        op.f("ix_sensor_readings_measured_at"), "sensor_readings", ["measured_at"], unique=False
    )
    op.create_table(
        "sensors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "pulse",
                "spo2",
                "temperature",
                "systolic",
                "diastolic",
                "respiration",
                "co2",
                "motion",
                name="sensorkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("measured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_motion_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("low_threshold", sa.Double(), nullable=True),
        sa.Column("high_threshold", sa.Double(), nullable=True),
        sa.Column(
            "excursion_level",
            sa.Enum("low", "normal", "high", name="sensorlevel", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("out_of_range_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_sensors_device_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_sensors_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sensors")),
        sa.UniqueConstraint("device_id", "kind", name=op.f("uq_sensors_device_id_kind")),
    )
    op.create_index(op.f("ix_sensors_group_id"), "sensors", ["group_id"], unique=False)
    op.create_table(
        "uplink_receipts",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("timestamp", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_uplink_receipts_device_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id", "key", name=op.f("pk_uplink_receipts")),
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("nurse_call_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("direct", "broadcast", name="callkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "active",
                "held",
                "ended",
                "missed",
                "rejected",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("recipient_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("early_sessions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_by_id", sa.Uuid(), nullable=True),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hungUp",
                "cancelled",
                "declined",
                "away",
                "disconnected",
                "mediaFailed",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("duration_seconds", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["caller_id"], ["members.id"], name=op.f("fk_calls_caller_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_calls_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["nurse_call_id"],
            ["nurse_calls.id"],
            name=op.f("fk_calls_nurse_call_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calls")),
    )
    op.create_index(
        op.f("ix_calls_expires_at"),
        "calls",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_calls_group_id"), "calls", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_calls_group_id_created_at_id"),
        "calls",
        ["group_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_calls_live",
        "calls",
        ["group_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(op.f("ix_calls_nurse_call_id"), "calls", ["nurse_call_id"], unique=False)
    op.create_table(
        "sensor_buckets",
        sa.Column("sensor_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reading_count", sa.Integer(), nullable=False),
        sa.Column("total", sa.Double(), nullable=False),
        sa.Column("minimum", sa.Double(), nullable=False),
        sa.Column("maximum", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sensor_id"],
            ["sensors.id"],
            name=op.f("fk_sensor_buckets_sensor_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sensor_id", "starts_at", name=op.f("pk_sensor_buckets")),
    )
    op.create_table(
        "call_participants",
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("call_created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "ringing", "joined", "left", name="participantstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hungUp",
                "cancelled",
                "declined",
                "away",
                "disconnected",
                "mediaFailed",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("invited_by_id", sa.Uuid(), nullable=True),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("left_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("auto_answer_session_id", sa.Uuid(), nullable=True),
        sa.Column("rejoin_count", sa.Integer(), nullable=False),
        sa.Column("is_holding", sa.Boolean(), nullable=False),
        sa.Column("is_online", sa.Boolean(), nullable=False),
        sa.Column("is_media_connected", sa.Boolean(), nullable=False),
        sa.Column("has_media_connected", sa.Boolean(), nullable=False),
        sa.Column(
            "audio",
            sa.Enum(
                "on",
                "off",
                "denied",
                "unavailable",
                "background",
                name="trackstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "video",
            sa.Enum(
                "on",
                "off",
                "denied",
                "unavailable",
                "background",
                name="trackstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_participants_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_call_participants_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("call_id", "member_id", name=op.f("pk_call_participants")),
    )
    op.create_index(
        op.f("ix_call_participants_member_id_call_created_at_call_id"),
        "call_participants",
        ["member_id", "call_created_at", "call_id"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("album_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=True),
        sa.Column("strokes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["album_id"], ["albums.id"], name=op.f("fk_photos_album_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_photos_call_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"],
            ["members.id"],
            name=op.f("fk_photos_created_by_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_photos_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_photos_media_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("media_id", name=op.f("uq_photos_media_id")),
    )
    op.create_index(
        op.f("ix_photos_album_id_created_at_id"),
        "photos",
        ["album_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_photos_call_id"), "photos", ["call_id"], unique=False)
    op.create_index(op.f("ix_photos_group_id"), "photos", ["group_id"], unique=False)
    op.create_table(
        "snapshots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("call_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_snapshots_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_snapshots_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_snapshots_media_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["members.id"], name=op.f("fk_snapshots_patient_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_snapshots")),
        sa.UniqueConstraint("media_id", name=op.f("uq_snapshots_media_id")),
    )
    op.create_index(op.f("ix_snapshots_call_id"), "snapshots", ["call_id"], unique=False)
    op.create_index(op.f("ix_snapshots_group_id"), "snapshots", ["group_id"], unique=False)
    op.create_table(
        "strokes",
        sa.Column("snapshot_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("patient", "staff", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("points", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_strokes_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["snapshot_id"],
            ["snapshots.id"],
            name=op.f("fk_strokes_snapshot_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("snapshot_id", "id", name=op.f("pk_strokes")),
    )


def downgrade() -> None:
    op.drop_table("strokes")
    op.drop_index(op.f("ix_snapshots_group_id"), table_name="snapshots")
    op.drop_index(op.f("ix_snapshots_call_id"), table_name="snapshots")
    op.drop_table("snapshots")
    op.drop_index(op.f("ix_photos_group_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_call_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_album_id_created_at_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(
        op.f("ix_call_participants_member_id_call_created_at_call_id"),
        table_name="call_participants",
    )
    op.drop_table("call_participants")
    op.drop_table("sensor_buckets")
    op.drop_index(op.f("ix_calls_nurse_call_id"), table_name="calls")
    op.drop_index("ix_calls_live", table_name="calls", postgresql_where=sa.text("ended_at IS NULL"))
    op.drop_index(op.f("ix_calls_group_id_created_at_id"), table_name="calls")
    op.drop_index(op.f("ix_calls_group_id"), table_name="calls")
    op.drop_index(
        op.f("ix_calls_expires_at"),
        table_name="calls",
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.drop_table("calls")
    op.drop_table("uplink_receipts")
    op.drop_index(op.f("ix_sensors_group_id"), table_name="sensors")
    op.drop_table("sensors")
    op.drop_index(op.f("ix_sensor_readings_measured_at"), table_name="sensor_readings")
    op.drop_table("sensor_readings")
    op.drop_index(op.f("ix_recordings_group_id_started_at_id"), table_name="recordings")
    op.drop_index(op.f("ix_recordings_group_id"), table_name="recordings")
    op.drop_index(op.f("ix_recordings_device_member_id_started_at_id"), table_name="recordings")
    op.drop_table("recordings")
    op.drop_table("nurse_routes")
    op.drop_index(
        "uq_nurse_calls_open_emergency",
        table_name="nurse_calls",
        postgresql_where=sa.text("state = 'open' AND kind = 'emergency'"),
    )
    op.drop_index(op.f("ix_nurse_calls_patient_id_received_at_id"), table_name="nurse_calls")
    op.drop_index(
        op.f("ix_nurse_calls_patient_id_kind_acknowledged_at"),
        table_name="nurse_calls",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_nurse_calls_next_alert_at"),
        table_name="nurse_calls",
        postgresql_where=sa.text("next_alert_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_nurse_calls_group_id_state_received_at"), table_name="nurse_calls")
    op.drop_index(op.f("ix_nurse_calls_group_id_received_at_id"), table_name="nurse_calls")
    op.drop_index(op.f("ix_nurse_calls_group_id"), table_name="nurse_calls")
    op.drop_index(op.f("ix_nurse_calls_device_id"), table_name="nurse_calls")
    op.drop_index(
        op.f("ix_nurse_calls_acknowledged_by_id_received_at_id"), table_name="nurse_calls"
    )
    op.drop_table("nurse_calls")
    op.drop_index(
        op.f("ix_notices_kind_subject_id"),
        table_name="notices",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_notices_group_id"), table_name="notices")
    op.drop_index(op.f("ix_notices_device_id"), table_name="notices")
    op.drop_table("notices")
    op.drop_index(op.f("ix_camera_access_log_stream_id"), table_name="camera_access_log")
    op.drop_index(
        op.f("ix_camera_access_log_group_id_created_at_id"), table_name="camera_access_log"
    )
    op.drop_index(op.f("ix_camera_access_log_group_id"), table_name="camera_access_log")
    op.drop_table("camera_access_log")
    op.drop_index(op.f("ix_socket_connections_session_id"), table_name="socket_connections")
    op.drop_index(op.f("ix_socket_connections_process_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(op.f("ix_ringtones_group_id"), table_name="ringtones")
    op.drop_table("ringtones")
    op.drop_table("push_registrations")
    op.drop_index(op.f("ix_messages_show_until"), table_name="messages")
    op.drop_index(op.f("ix_messages_patient_id_show_until_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_group_id_show_until_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_group_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("enabled_cameras")
    op.drop_index(op.f("ix_devices_session_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_patient_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_group_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_camera_streams_group_id"), table_name="camera_streams")
    op.drop_index(
        "ix_camera_streams_active",
        table_name="camera_streams",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("camera_streams")
    op.drop_table("bluetooth_presses")
    op.drop_index(op.f("ix_media_subject_id"), table_name="media")
    op.drop_index(op.f("ix_media_next_attempt_at"), table_name="media")
    op.drop_index(op.f("ix_media_group_id"), table_name="media")
    op.drop_index(op.f("ix_media_expires_at"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_invites_group_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_inactivity_rules_group_id"), table_name="inactivity_rules")
    op.drop_table("inactivity_rules")
    op.drop_index(op.f("ix_device_sessions_member_id"), table_name="device_sessions")
    op.drop_index(op.f("ix_device_sessions_account_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_table("auto_answer_rules")
    op.drop_index(op.f("ix_albums_patient_id_updated_at_id"), table_name="albums")
    op.drop_index(op.f("ix_albums_group_id_updated_at_id"), table_name="albums")
    op.drop_index(op.f("ix_albums_group_id"), table_name="albums")
    op.drop_table("albums")
    op.drop_index(op.f("ix_unknown_devices_group_id_last_seen_at"), table_name="unknown_devices")
    op.drop_index(op.f("ix_unknown_devices_group_id"), table_name="unknown_devices")
    op.drop_table("unknown_devices")
    op.drop_table("recording_retention_policies")
    op.drop_index(op.f("ix_push_outbox_group_id_id"), table_name="push_outbox")
    op.drop_index(op.f("ix_push_outbox_created_at"), table_name="push_outbox")
    op.drop_table("push_outbox")
    op.drop_index(op.f("ix_members_group_id"), table_name="members")
    op.drop_index(op.f("ix_members_account_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_gateway_keys_group_id"), table_name="gateway_keys")
    op.drop_table("gateway_keys")
    op.drop_table("worker_heartbeats")
    op.drop_table("web_processes")
    op.drop_table("recorder_status")
    op.drop_index(op.f("ix_outgoing_mail_next_attempt_at"), table_name="outgoing_mail")
    op.drop_table("outgoing_mail")
    op.drop_table("groups")
    op.drop_table("deleted_directories")
    op.drop_table("accounts")
