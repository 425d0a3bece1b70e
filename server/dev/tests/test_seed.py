from io import StringIO
from unittest.mock import Mock

import pytest
from django.conf import settings
from django.core.files.storage import storages
from django.core.management import CommandError, call_command

from apps.accounts.models import User
from apps.listings.models import Listing
from apps.media.models import Media
from apps.media.storage import get_rendition_directory
from dev.seeding.demo_data import DemoData
from dev.seeding.listings import seed_listings
from dev.seeding.users import seed_users

DEMO_DATA = DemoData(settings.BASE_DIR.parent / "dev" / "demo-data")


@pytest.fixture
def run_seed(monkeypatch):
    def run_seed(steps):
        monkeypatch.setattr("dev.management.commands.seed.list_steps", lambda _: steps)
        call_command("seed", DEMO_DATA.directory, stdout=StringIO())

    return run_seed


def test_seed_runs_each_step_once(run_seed):
    step = Mock()

    run_seed({"step": step})
    run_seed({"step": step})

    step.assert_called_once()


def test_seed_repeats_an_interrupted_step_from_its_start(run_seed):
    def seed_users_and_interrupt(demo_data):
        seed_users(demo_data)
        raise KeyboardInterrupt

    with pytest.raises(KeyboardInterrupt):
        run_seed({"users": seed_users_and_interrupt})
    run_seed({"users": seed_users})

    assert User.objects.count() == len(DEMO_DATA.read_json("users.json"))


def test_seed_names_a_missing_directory(tmp_path):
    with pytest.raises(CommandError, match="missing does not exist"):
        call_command("seed", tmp_path / "missing")


def test_seed_listings_activates_the_rows_of_a_property_newest_first():
    rows = [row for row in DEMO_DATA.read_csv("listings.csv") if row["property"] == "land-1"]
    seed_users(DEMO_DATA)

    seed_listings(DEMO_DATA, "land-1")

    listings = Listing.objects.active().order_by("-activated_at")
    assert [listing.district_id for listing in listings] == [row["district_id"] for row in rows]


def test_seed_listings_gives_each_media_its_own_files():
    seed_users(DEMO_DATA)

    seed_listings(DEMO_DATA, "land-1")

    directories = {get_rendition_directory(media.storage_id) for media in Media.objects.all()}
    assert len(directories) == 2 * Listing.objects.count()
    assert all(storages["public"].listdir(directory)[1] for directory in directories)
