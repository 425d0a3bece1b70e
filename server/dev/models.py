from django.db import models


class CompletedSeedStep(models.Model):
    """Committed with the data of its step, so that the seed command runs each step once."""

    name = models.CharField(max_length=100, primary_key=True)

    def __str__(self) -> str:
        return self.name
