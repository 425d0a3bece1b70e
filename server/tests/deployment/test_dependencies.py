import re
import tomllib
from importlib.metadata import packages_distributions

from django.conf import settings
from packaging.utils import canonicalize_name

IMPORT_PATTERN = re.compile(r"^(?:from|import) (\w+)", re.MULTILINE)


def list_imported_packages(directory):
    source = "\n".join(path.read_text("utf-8") for path in directory.rglob("*.py"))
    packages_by_module = packages_distributions()
    return {
        canonicalize_name(package_name)
        for module_name in IMPORT_PATTERN.findall(source)
        for package_name in packages_by_module.get(module_name, [])
    }


def test_release_imports_no_development_package(release):
    lock = tomllib.loads((settings.BASE_DIR / "poetry.lock").read_text("utf-8"))
    main_packages = {package["name"] for package in lock["package"] if "main" in package["groups"]}

    assert {"django"} <= list_imported_packages(release.directory) <= main_packages
