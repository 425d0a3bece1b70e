import pytest

from apps.listings.models import Listing
from apps.listings.serializers.listing import ListingSummarySerializer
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


def test_summaries_load_their_covers_in_one_query(django_assert_num_queries):
    for listing in ListingFactory.create_batch(3):
        MediaFactory(listing=listing, order=0, uploading=True)
        MediaFactory(listing=listing, order=1, blurhash="cover")
        MediaFactory(listing=listing, order=2)

    with django_assert_num_queries(2):
        summaries = ListingSummarySerializer(Listing.objects.with_summary(), many=True).data

    assert [summary["cover"]["blurhash"] for summary in summaries] == ["cover"] * 3
