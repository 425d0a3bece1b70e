from apps.moderation.services import create_abuse_report
from dev.seeding.demo_data import DemoData


def seed_abuse_reports(demo_data: DemoData) -> None:
    """Fill the moderation queue with reports about the oldest listing of a few advertisers."""
    for record in demo_data.read_json("abuse-reports.json"):
        advertiser = demo_data.get_user(record["advertiser"])
        create_abuse_report(
            demo_data.get_user(record["reporter"]),
            reported_user=advertiser,
            listing=advertiser.listings.earliest("activated_at"),
            reason=record["reason"],
            notes=record["notes"],
        )
