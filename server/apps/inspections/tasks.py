from celery import shared_task
from django.core.files.storage import storages


@shared_task(autoretry_for=(Exception,), retry_backoff=True, max_retries=12)
def delete_report_file(report_key: str) -> None:
    """Retries on any error, because each storage backend raises its own exception types."""
    storages["private"].delete(report_key)
