from kinbell.mail.service import Language, MailText

# It names no one, because the address may be unconfirmed.
FAULT_MAIL = {
    Language.ENGLISH: MailText(
        "Someone in your Kinbell group may need help",
        "A button sent a signal that could not be read.\n\n"
        "Open Alerts in Kinbell to see whose it is, and check in on them.\n",
    ),
    Language.JAPANESE: MailText(
        "Kinbell のグループで、どなたかが助けを求めている可能性があります",
        "ボタンから読み取れない信号が届きました。\n\n"
        "Kinbell を開いてどなたのボタンかを確かめ、様子を確認してください。\n",
    ),
}
