from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from apps.geo.bundled_cities import create_bundled_cities


def load_bundled_cities(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    create_bundled_cities(apps)


class Migration(migrations.Migration):
    dependencies = [("geo", "0001_initial")]

    operations = [migrations.RunPython(load_bundled_cities, migrations.RunPython.noop)]
