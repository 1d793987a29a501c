from kinbell.mail.service import Language, MailText

CONFIRMATION_MAIL = {
    Language.ENGLISH: MailText(
        "Confirm your e-mail address for Kinbell",
        "Welcome to Kinbell.\n\n"
        "Open this link within 7 days to confirm your e-mail address:\n{url}\n\n"
        "If you did not sign up, you can ignore this message.\n",
    ),
    Language.JAPANESE: MailText(
        "Kinbell メールアドレスの確認",
        "Kinbell へようこそ。\n\n"
        "7日以内に次のリンクを開いて、メールアドレスを確認してください。\n{url}\n\n"
        "お心当たりがない場合は、このメールを破棄してください。\n",
    ),
}

PASSWORD_RESET_MAIL = {
    Language.ENGLISH: MailText(
        "Reset your Kinbell password",
        "Enter this code in Kinbell within 30 minutes to choose a new password:\n\n{code}\n\n"
        "If you did not ask for it, your password stays as it is.\n",
    ),
    Language.JAPANESE: MailText(
        "Kinbell パスワードの再設定",
        "30分以内に Kinbell で次のコードを入力し、新しいパスワードを設定してください。\n\n"
        "{code}\n\n"
        "お心当たりがない場合、パスワードは変更されません。\n",
    ),
}
