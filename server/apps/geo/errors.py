from apps.core.errors import UnprocessableError


class AreaNotCoveredError(UnprocessableError):
    def __init__(self, *, lat: float, lng: float) -> None:
        super().__init__("area_not_covered", f"lat {lat}, lng {lng} is outside every enabled city.")


class DistrictImportError(Exception):
    """The district file or the target city is invalid."""
