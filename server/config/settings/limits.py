from config.settings.environment import env

DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024
MAX_CHUNK_BYTES = 4 * 1024 * 1024
MAX_REPORT_BYTES = 20 * 1000 * 1000

REQUIRE_AD_LICENSE: bool = env.bool("REQUIRE_AD_LICENSE", default=False)

# Scope -> "<count>/<minute|hour|day>", or None for no limit.
RATE_LIMITS: dict[str, str | None] = {
    "code_request_identifier": "5/hour",
    "code_request": "120/hour",
    "code_verification": "600/hour",
    "admin_sign_in": "30/hour",
    "phone_lookup": "120/hour",
    "listing_view": "3000/hour",
    "uploaded_bytes": "20_000_000_000/day",
    "listing_creation": "200/day",
    "message": "300/minute",
    "abuse_report": "30/day",
    "inspection_request": "30/day",
}
