from django.dispatch import Signal

# Sent with `listing`, inside the transaction that removes a sale listing or changes it to rent.
listing_no_longer_for_sale = Signal()
