from django.db import models


class ListingType(models.TextChoices):
    APARTMENT = "apartment"
    VILLA = "villa"
    DUPLEX = "duplex"
    LAND = "land"
    SHOP = "shop"


class ListingPurpose(models.TextChoices):
    SALE = "sale"
    RENT = "rent"


class RentPeriod(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class ListingStatus(models.TextChoices):
    DRAFT = "draft"
    PROCESSING = "processing"
    ACTIVE = "active"
    PAUSED = "paused"
    REMOVED = "removed"


TYPES_WITHOUT_BEDROOMS = frozenset({ListingType.LAND, ListingType.SHOP})
