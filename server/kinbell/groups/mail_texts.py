from kinbell.mail.service import Language, MailText

STAFF_INVITE_MAIL = {
    Language.ENGLISH: MailText(
        "{inviter_name} invited you to {group_name} on Kinbell",
        "{inviter_name} invited you to join {group_name} as staff or family.\n\n"
        "Open Kinbell, create an account and enter this code:\n\n{code}\n\n"
        "The code works once, within 7 days.\n\n"
        "You will receive emergency calls, and see the care details, call history, sensors, "
        "albums and enabled cameras of every patient in this group.\n",
    ),
    Language.JAPANESE: MailText(
        "{inviter_name}さんから Kinbell「{group_name}」への招待",
        "{inviter_name}さんが、あなたをスタッフ・家族として「{group_name}」に招待しました。\n\n"
        "Kinbell でアカウントを作成し、次のコードを入力してください。\n\n{code}\n\n"
        "コードは7日以内に1回だけ使えます。\n\n"
        "参加すると緊急通報を受け取り、グループの利用者全員のケア情報、通話履歴、センサー、"
        "アルバム、許可されたカメラを見ることができます。\n",
    ),
}

PATIENT_INVITE_MAIL = {
    Language.ENGLISH: MailText(
        "Set up Kinbell at home for {group_name}",
        "{inviter_name} sent you a code for the TV or phone at home.\n\n"
        "Open Kinbell on that device, choose Invite code and enter:\n\n{code}\n\n"
        "The code works once, within 7 days. No account is needed.\n",
    ),
    Language.JAPANESE: MailText(
        "「{group_name}」ご自宅の Kinbell の設定",
        "{inviter_name}さんから、ご自宅のテレビやスマートフォン用のコードが届きました。\n\n"
        "その端末で Kinbell を開き、「招待コード」に入力してください。\n\n{code}\n\n"
        "コードは7日以内に1回だけ使えます。アカウントは不要です。\n",
    ),
}
