import pytest

from apps.listings.services import add_favourite
from apps.listings.tests.factories import ListingFactory
from apps.media.tests.factories import MediaFactory


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [
        ("/listings", 6),
        ("/listings/count", 4),
        ("/listings/map?bbox=46,24,47,25&zoom=10", 5),
        ("/listings/nearby?lat=24.695&lng=46.685", 7),
        ("/me/listings", 4),
        ("/favourites", 4),
    ],
)
def test_query_count_of_a_full_page(
    user, user_client, django_assert_num_queries, path, expected_query_count
):
    for index in range(11):
        favourite_listing = ListingFactory(lat=24 + index / 12)
        add_favourite(favourite_listing, user)
        MediaFactory(listing=favourite_listing)
        MediaFactory(listing=ListingFactory(owner=user))

    with django_assert_num_queries(expected_query_count):
        assert user_client.get(path).status_code == 200
