from django.dispatch import Signal

# Sent with `media` after its ready or failed state is committed, outside any transaction.
# Delivery is at least once, and media.listing_id is None for unattached media.
media_processed = Signal()
