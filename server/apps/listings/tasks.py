from celery import shared_task
from django.utils import timezone

from apps.listings.models import ListingViewRecord
from apps.listings.services.engagement import VIEW_WINDOW


@shared_task
def delete_expired_view_records() -> None:
    ListingViewRecord.objects.filter(viewed_at__lte=timezone.now() - VIEW_WINDOW).delete()
