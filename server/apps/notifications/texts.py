from dataclasses import dataclass

from apps.accounts.models import Locale


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """A text for users, in each language of the app."""

    ar: str
    en: str

    def translate(self, locale: str) -> str:
        return self.en if locale == Locale.ENGLISH else self.ar
