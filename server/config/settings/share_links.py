from config.settings.environment import env

APP_ID: str = env.str("APP_ID", default="sa.laqta.app")
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERT_FINGERPRINTS: list[str] = env.list("ANDROID_CERT_FINGERPRINTS", default=[])
APP_STORE_URL: str = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL: str = env.str("PLAY_STORE_URL", default="")
