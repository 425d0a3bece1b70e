from collections.abc import Callable
from functools import partial

from dev.seeding.abuse_reports import seed_abuse_reports
from dev.seeding.conversations import seed_conversations
from dev.seeding.demo_data import DemoData
from dev.seeding.engagement import seed_engagement
from dev.seeding.inspections import seed_inspections
from dev.seeding.listings import seed_listings
from dev.seeding.users import seed_users


def list_steps(demo_data: DemoData) -> dict[str, Callable[[DemoData], None]]:
    """Return the steps by name, in execution order. Each runs once, in one transaction."""
    return {
        "users": seed_users,
        **{
            f"listings of {name}": partial(seed_listings, property_name=name)
            for name in demo_data.read_json("properties.json")
        },
        "views and favourites": seed_engagement,
        "conversations": seed_conversations,
        "inspections": seed_inspections,
        "abuse reports": seed_abuse_reports,
    }
