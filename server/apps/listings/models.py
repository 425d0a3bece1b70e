from collections.abc import Sequence

from django.db import models
from django.db.models import Case, Q, When
from django.db.models.functions import Cast
from django.utils import timezone
from django.utils.functional import cached_property

from apps.accounts.models import User
from apps.core.models import UUIDModel
from apps.geo.models import City, District
from apps.listings.choices import ListingPurpose, ListingStatus, ListingType, RentPeriod
from apps.listings.grid import build_position_expression
from apps.listings.indexes import SEARCH_INDEXES
from apps.listings.limits import MAX_AD_LICENSE_NUMBER_LENGTH, MAX_DESCRIPTION_LENGTH
from apps.listings.querysets import ListingQuerySet
from apps.media.models import Media, MediaKind, MediaState
from apps.media.rows import MediaRow, fetch_media_rows

__all__ = [
    "Favourite",
    "Listing",
    "ListingPurpose",
    "ListingStatDay",
    "ListingStatus",
    "ListingType",
    "ListingViewRecord",
    "RentPeriod",
]

MONTHS_PER_YEAR = 12


class Listing(UUIDModel):
    """A property advertisement.

    Lock the row before calling save(), which would otherwise overwrite concurrent changes to
    view_count and like_count.
    """

    owner = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="listings", db_index=False
    )
    type = models.CharField(max_length=16, choices=ListingType)
    purpose = models.CharField(max_length=8, choices=ListingPurpose)
    rent_period = models.CharField(max_length=8, choices=RentPeriod, null=True)  # noqa: DJ001
    price_sar = models.PositiveIntegerField()
    comparable_price_sar = models.GeneratedField(
        expression=Cast("price_sar", models.BigIntegerField())
        * Case(When(rent_period=RentPeriod.MONTHLY, then=MONTHS_PER_YEAR), default=1),
        output_field=models.BigIntegerField(),
        db_persist=True,
        help_text="The sale price or the rent per year. Price filters and sorts compare this.",
    )
    area_m2 = models.PositiveIntegerField()
    bedrooms = models.PositiveSmallIntegerField(null=True, blank=True)
    bathrooms = models.PositiveSmallIntegerField(null=True, blank=True)
    city = models.ForeignKey(City, on_delete=models.PROTECT, related_name="listings")
    district = models.ForeignKey(District, on_delete=models.PROTECT, related_name="listings")
    lat = models.FloatField()
    lng = models.FloatField()
    grid_position = models.GeneratedField(
        expression=build_position_expression(),
        output_field=models.BigIntegerField(),
        db_persist=True,
    )
    description = models.TextField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    ad_license_number = models.CharField(  # noqa: DJ001
        max_length=MAX_AD_LICENSE_NUMBER_LENGTH, null=True, blank=True
    )
    show_phone = models.BooleanField(default=False)
    status = models.CharField(max_length=16, choices=ListingStatus, default=ListingStatus.DRAFT)
    view_count = models.PositiveIntegerField(default=0)
    like_count = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(
        default=timezone.now, help_text="The last edit. Counters and processing do not change it."
    )
    activated_at = models.DateTimeField(
        null=True, help_text='The first activation. "Newest" sorts by this.'
    )

    objects = ListingQuerySet.as_manager()

    # Replaced for each viewer by ListingQuerySet.with_is_favourite.
    is_favourite = False

    class Meta:
        indexes = [
            *SEARCH_INDEXES,
            models.Index(name="listing_owner_created", fields=["owner", "created_at", "id"]),
        ]
        constraints = [
            models.CheckConstraint(
                name="listing_active_has_activated_at",
                condition=~Q(status=ListingStatus.ACTIVE) | Q(activated_at__isnull=False),
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_type_display()} for {self.purpose} in {self.district_id}"

    @cached_property
    def media_rows(self) -> list[MediaRow]:
        """All media, for display. ListingQuerySet.fetch_in_order sets it for a whole page."""
        return fetch_media_rows([self.id])[self.id]

    @cached_property
    def cover_photos(self) -> Sequence[Media | MediaRow]:
        """The first ready photo, if any. ListingQuerySet.with_summary prefetches this list."""
        return [media for media in self.get_ready_media() if media.kind == MediaKind.PHOTO][:1]

    @property
    def cover(self) -> Media | MediaRow | None:
        return next(iter(self.cover_photos), None)

    def get_ready_media(self) -> list[MediaRow]:
        return [media for media in self.media_rows if media.state == MediaState.READY]


class Favourite(models.Model):
    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="favourites", db_index=False
    )
    listing = models.ForeignKey(
        Listing, on_delete=models.CASCADE, related_name="favourites", db_index=False
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(name="favourite_unique", fields=["listing", "user"])]
        indexes = [models.Index(name="favourite_user_created", fields=["user", "created_at", "id"])]

    def __str__(self) -> str:
        return f"{self.user_id} favourited {self.listing_id}"


class ListingStatDay(models.Model):
    """The views and the still existing favourites of one day in Asia/Riyadh."""

    listing = models.ForeignKey(
        Listing, on_delete=models.CASCADE, related_name="stat_days", db_index=False
    )
    day = models.DateField()
    views = models.PositiveIntegerField(default=0)
    likes = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="listing_stat_day_unique", fields=["listing", "day"])
        ]

    def __str__(self) -> str:
        return f"{self.listing_id} on {self.day}"


class ListingViewRecord(models.Model):
    """When a user or a device was last counted as a viewer of a listing."""

    listing = models.ForeignKey(Listing, on_delete=models.CASCADE, related_name="view_records")
    viewer_id = models.UUIDField(help_text="A user id or a device id.")
    viewed_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="listing_view_record_unique", fields=["viewer_id", "listing"]
            )
        ]

    def __str__(self) -> str:
        return f"{self.viewer_id} viewed {self.listing_id}"
