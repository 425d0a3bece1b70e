from django.apps import AppConfig


class ListingsConfig(AppConfig):
    name = "apps.listings"

    def ready(self) -> None:
        from apps.listings import receivers  # noqa: F401
