import pytest
from django.contrib.auth.models import Permission

from apps.accounts.tests.factories import UserFactory
from apps.chat.tests.factories import ConversationFactory, MessageFactory
from apps.listings.tests.factories import ListingFactory
from apps.moderation.models import AbuseReport
from apps.moderation.tests.factories import AbuseReportFactory

QUEUE_PATH = "/admin/moderation/abusereport/"


def create_staff_user(permission_codename):
    user = UserFactory(is_staff=True)
    user.user_permissions.add(Permission.objects.get(codename=permission_codename))
    return user


@pytest.fixture(autouse=True)
def moderator(client):
    moderator = create_staff_user("change_abusereport")
    client.force_login(moderator)
    return moderator


def run_action(client, action, report):
    """Run an admin action on `report`, and return the report as it is stored afterwards."""
    client.post(QUEUE_PATH, {"action": action, "_selected_action": [report.id]})
    return AbuseReport.objects.get(id=report.id)


def test_queue_lists_open_reports_first_oldest_first(client):
    dismissed = run_action(client, "dismiss_reports", AbuseReportFactory())
    older, newer = AbuseReportFactory.create_batch(2)

    assert list(client.get(QUEUE_PATH).context["cl"].result_list) == [older, newer, dismissed]


def test_report_page_shows_notes_as_text(client):
    report = AbuseReportFactory(notes="<b>deposit</b>")

    assert "&lt;b&gt;deposit&lt;/b&gt;" in client.get(f"{QUEUE_PATH}{report.id}/change/").text


def test_user_report_page_shows_only_earlier_messages_to_the_reporter(client, user):
    conversation = MessageFactory(conversation__seeker=user, text="To the reporter").conversation
    MessageFactory(conversation__seeker=user, text="To a third party")
    report = AbuseReportFactory(reporter=conversation.advertiser, reported_user=user, listing=None)
    MessageFactory(conversation=conversation, text="After the report")

    html = client.get(f"{QUEUE_PATH}{report.id}/change/").text

    assert "To the reporter" in html
    assert "To a third party" not in html
    assert "After the report" not in html


def test_listing_report_discloses_no_messages():
    conversation = ConversationFactory()
    MessageFactory(conversation=conversation, sender=conversation.advertiser)

    report = AbuseReportFactory(reporter=conversation.seeker, listing=conversation.listing)

    assert report.list_reported_messages() == []


def test_remove_action_removes_the_listing(client, moderator):
    report = run_action(client, "remove_listings", AbuseReportFactory())

    assert report.listing.status == "removed"
    assert (report.status, report.resolved_by) == ("listing_removed", moderator)


def test_remove_action_resolves_other_reports_of_that_listing(client):
    report = AbuseReportFactory()
    AbuseReportFactory(listing=report.listing)
    unrelated_report = AbuseReportFactory()

    run_action(client, "remove_listings", report)

    assert list(AbuseReport.objects.filter(status="open")) == [unrelated_report]


def test_remove_action_skips_a_user_report(client):
    report = AbuseReportFactory(listing=None, reported_user=UserFactory())

    assert run_action(client, "remove_listings", report).status == "open"


def test_suspend_action_signs_the_user_out(client, user, user_client):
    run_action(client, "suspend_users", AbuseReportFactory(listing__owner=user))

    assert user_client.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("active", "paused"), ("processing", "paused"), ("removed", "removed")],
)
def test_suspend_action_withdraws_listings(client, status, expected_status):
    report = AbuseReportFactory(listing=ListingFactory(status=status))

    assert run_action(client, "suspend_users", report).listing.status == expected_status


def test_suspend_action_skips_staff(client):
    report = AbuseReportFactory(listing__owner__is_staff=True)

    assert run_action(client, "suspend_users", report).reported_user.is_active


def test_dismiss_action_leaves_the_listing_active(client):
    report = run_action(client, "dismiss_reports", AbuseReportFactory())

    assert (report.status, report.listing.status) == ("dismissed", "active")


def test_dismiss_action_keeps_an_earlier_outcome(client):
    report = run_action(client, "remove_listings", AbuseReportFactory())

    assert run_action(client, "dismiss_reports", report).status == "listing_removed"


def test_view_permission_allows_no_action(client):
    client.force_login(create_staff_user("view_abusereport"))

    assert run_action(client, "remove_listings", AbuseReportFactory()).listing.status == "active"
