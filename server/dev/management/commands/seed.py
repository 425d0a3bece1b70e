from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser
from django.db import transaction

from dev.models import CompletedSeedStep
from dev.seeding.demo_data import DemoData
from dev.seeding.steps import list_steps

TEST_LOGIN_KEYS = ("seeker", "advertiser", "coordinator")


class Command(BaseCommand):
    help = "Load the demo data. An interrupted run resumes at its first incomplete step."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("directory", type=Path, help="The demo data directory.")

    def handle(self, *args: Any, directory: Path, **options: Any) -> None:
        if not directory.is_dir():
            raise CommandError(f"directory {directory} does not exist.")
        demo_data = DemoData(directory)
        steps = list_steps(demo_data)
        for step_number, (name, run_step) in enumerate(steps.items(), start=1):
            with transaction.atomic():
                _, is_pending = CompletedSeedStep.objects.get_or_create(name=name)
                if is_pending:
                    self.stdout.write(f"Seeding {step_number}/{len(steps)}: {name}")
                    run_step(demo_data)

        emails = ", ".join(demo_data.get_email(key) for key in TEST_LOGIN_KEYS)
        self.stdout.write(f"Test logins: {emails}. Their one-time codes are printed here.")
