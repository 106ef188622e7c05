from django.db import models


class CollectionVersion(models.Model):
    """One published version. A row is never updated or deleted."""

    version = models.PositiveIntegerField(primary_key=True)
    published_at = models.DateTimeField(auto_now_add=True)
    currency = models.CharField(max_length=3)
    is_sample = models.BooleanField()
    # The records by kind, discontinued ones included. The three files are copies of these.
    records = models.JSONField()
    shades_file = models.FileField()
    sinks_file = models.FileField()
    edges_file = models.FileField()

    class Meta:
        ordering = ("version",)

    def __str__(self) -> str:
        return f"Collection version {self.version}"
