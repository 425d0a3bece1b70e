import math
from datetime import timedelta
from itertools import cycle
from typing import Any

from django.utils import timezone

from apps.geo.models import District
from apps.listings.models import Listing
from apps.listings.services import create_listing
from apps.media.models import Media
from apps.media.services.deletion import delete_media
from dev.seeding.demo_data import DemoData
from dev.seeding.media import copy_media, import_media_directory

NEWEST_LISTING_AGE = timedelta(hours=5)
PUBLICATION_INTERVAL = timedelta(hours=17)
PIN_OFFSET_DEGREES = 0.003
INTEGER_COLUMNS = ("price_sar", "area_m2", "bedrooms", "bathrooms")
TEXT_COLUMNS = ("purpose", "rent_period", "ad_license_number")


def seed_listings(demo_data: DemoData, property_name: str) -> None:
    """Process the media of one property, then publish each listings.csv row that shows it."""
    demo_property = demo_data.read_json("properties.json")[property_name]
    descriptions = cycle(demo_property["descriptions"])
    media_directory = demo_data.directory / "media" / property_name
    source_media = import_media_directory(media_directory, demo_data.get_user("advertiser"))

    for row_index, row in enumerate(demo_data.read_csv("listings.csv")):
        if row["property"] != property_name:
            continue
        owner = demo_data.get_user(row["owner"])
        fields = parse_row(row, row_index) | {
            "type": demo_property["type"],
            "description": next(descriptions),
            "show_phone": owner.phone is not None,
        }
        media_ids = [copy_media(media, owner).id for media in source_media]
        listing = create_listing(owner, fields, media_ids)
        Listing.objects.filter(id=listing.id).update(updated_at=listing.created_at)

    delete_media(Media.objects.filter(id__in=[media.id for media in source_media]))


def parse_row(row: dict[str, str], row_index: int) -> dict[str, Any]:
    district = District.objects.get(id=row["district_id"])
    centroid = district.boundary.geometry.centroid
    published_at = timezone.now() - NEWEST_LISTING_AGE - PUBLICATION_INTERVAL * row_index
    return {
        **{column: int(row[column]) for column in INTEGER_COLUMNS if row[column]},
        **{column: row[column] for column in TEXT_COLUMNS if row[column]},
        "city": district.city,
        "district": district,
        # row_index is the angle of the offset, which separates the pins of one district.
        "lat": round(centroid.y + PIN_OFFSET_DEGREES * math.sin(row_index), 6),
        "lng": round(centroid.x + PIN_OFFSET_DEGREES * math.cos(row_index), 6),
        "created_at": published_at,
        "activated_at": published_at,
    }
