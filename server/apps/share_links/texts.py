"""What the shared page says, by locale. Keys equal to a listing enum value hold its label."""

from apps.accounts.models import Locale

ARABIC_TEXTS = {
    "direction": "rtl",
    "open_graph_locale": "ar_AR",
    "other_locale": Locale.ENGLISH.value,
    "other_language": "English",
    "app_name": "لقطة",
    "sale": "للبيع",
    "rent": "للإيجار",
    "yearly": "سنوياً",
    "monthly": "شهرياً",
    "location": "{district}، {city}",
    "price": "{amount:,} ر.س",
    "area_value": "{area:,} م²",
    "area": "المساحة",
    "bedrooms": "غرف النوم",
    "bathrooms": "دورات المياه",
    "studio": "استوديو",
    "photo": "صورة",
    "ad_license_number": "رقم ترخيص الإعلان",
    "open_in_app": "افتح في لقطة",
    "open_in_app_hint": "الوصف والموقع والتواصل مع المعلن في التطبيق.",
    "get_app": "حمّل التطبيق:",
    "unavailable_title": "هذا الإعلان لم يعد متاحاً",
    "unavailable_hint": "ربما بيع العقار أو أُجّر. في لقطة عقارات أخرى تشاهدها بالفيديو.",
    "browse_in_app": "تصفّح العقارات في لقطة",
}

ENGLISH_TEXTS = {
    "direction": "ltr",
    "open_graph_locale": "en_GB",
    "other_locale": Locale.ARABIC.value,
    "other_language": "العربية",
    "app_name": "Laqta",
    "sale": "For sale",
    "rent": "For rent",
    "yearly": "/year",
    "monthly": "/month",
    "location": "{district}, {city}",
    "price": "SAR {amount:,}",
    "area_value": "{area:,} m²",
    "area": "Area",
    "bedrooms": "Bedrooms",
    "bathrooms": "Bathrooms",
    "studio": "Studio",
    "photo": "Photo",
    "ad_license_number": "Advertisement licence number",
    "open_in_app": "Open in Laqta",
    "open_in_app_hint": "Read the description, see the map and contact the advertiser in the app.",
    "get_app": "Get the app:",
    "unavailable_title": "This listing is no longer available",
    "unavailable_hint": "It may have been sold or rented. Laqta has more properties to watch.",
    "browse_in_app": "Browse properties in Laqta",
}

TEXTS = {Locale.ARABIC: ARABIC_TEXTS, Locale.ENGLISH: ENGLISH_TEXTS}
