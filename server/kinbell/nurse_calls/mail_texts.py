from kinbell.mail.service import Language, MailText
from kinbell.nurse_calls.models import NurseCallKind

_ENGLISH_INSTRUCTION = "Open Kinbell to acknowledge it, call back, or see who has responded.\n"
_JAPANESE_INSTRUCTION = "Kinbell を開くと、対応の開始、折り返しの通話、対応者の確認ができます。\n"

ALERT_MAILS = {
    NurseCallKind.EMERGENCY: {
        Language.ENGLISH: MailText(
            "Emergency: {patient_name} needs help",
            "{patient_name} pressed the emergency button ({source_label}) at {press_time}.\n\n"
            + _ENGLISH_INSTRUCTION,
        ),
        Language.JAPANESE: MailText(
            "【緊急】{patient_name}さんが助けを求めています",
            "{press_time} に{patient_name}さんが緊急ボタン「{source_label}」を押しました。\n\n"
            + _JAPANESE_INSTRUCTION,
        ),
    },
    NurseCallKind.NURSE_CALL: {
        Language.ENGLISH: MailText(
            "Nurse call from {patient_name}",
            "{patient_name} pressed the nurse call ({source_label}) at {press_time}.\n\n"
            + _ENGLISH_INSTRUCTION,
        ),
        Language.JAPANESE: MailText(
            "{patient_name}さんからナースコール",
            "{press_time} に{patient_name}さんがナースコール「{source_label}」を押しました。\n\n"
            + _JAPANESE_INSTRUCTION,
        ),
    },
}

# An unconfirmed address may be mistyped and belong to a stranger.
ANONYMOUS_ALERT_MAIL = {
    Language.ENGLISH: MailText(
        "Someone in your Kinbell group needs help",
        "A call for help was made at {press_time}.\n\n"
        + _ENGLISH_INSTRUCTION
        + "\nConfirm your e-mail address in Settings to see names in these messages.\n",
    ),
    Language.JAPANESE: MailText(
        "Kinbell のグループで助けを求めている方がいます",
        "{press_time} に呼び出しがありました。\n\n"
        + _JAPANESE_INSTRUCTION
        + "\n設定でメールアドレスを確認すると、このメールにお名前が表示されます。\n",
    ),
}
