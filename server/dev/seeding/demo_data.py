import csv
import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from apps.accounts.models import User


@dataclass(frozen=True)
class DemoData:
    """The files of the demo data directory."""

    directory: Path

    def read_json(self, filename: str) -> Any:
        return json.loads((self.directory / filename).read_text(encoding="utf-8"))

    def read_csv(self, filename: str) -> list[dict[str, str]]:
        with (self.directory / filename).open(encoding="utf-8", newline="") as file:
            return list(csv.DictReader(file))

    def get_email(self, user_key: str) -> str:
        return str(self.read_json("users.json")[user_key]["email"])

    def get_user(self, user_key: str) -> User:
        """Return the seeded user that users.json lists under `user_key`."""
        return User.objects.get(email=self.get_email(user_key))
