from django.apps import AppConfig


class InspectionsConfig(AppConfig):
    name = "apps.inspections"

    def ready(self) -> None:
        from apps.inspections import receivers  # noqa: F401
