from config.settings.environment import env

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

SMPP_URL: str = env.str("SMPP_URL", default="")
SMS_BACKEND = "apps.core.smpp.SmppBackend" if SMPP_URL else ""
SMS_SENDER_ID: str = env.str("SMS_SENDER_ID", default="Laqta")
# Anyone can request a code, so SMS to further countries is opt-in: it invites toll fraud.
SMS_PHONE_PREFIXES: list[str] = env.list("SMS_PHONE_PREFIXES", default=["+966"])
