from collections.abc import Mapping
from functools import lru_cache
from typing import Any

import orjson
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


class CamelCaseJSONRenderer(JSONRenderer):
    """Converts each distinct key once. The camel-case library's own runs a regex on every key."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        if data is None:
            return b""
        # DRF's encoder formats datetimes, and the types that orjson does not support.
        return orjson.dumps(
            camelize_keys(data), self.encoder_class().default, orjson.OPT_PASSTHROUGH_DATETIME
        )


def camelize_keys(data: Any) -> Any:
    if not isinstance(data, CONTAINER_TYPES):
        return data
    if isinstance(data, dict):
        # Most values are scalars, for which the type check is cheaper than a recursive call.
        return {
            _camelize_key(key): camelize_keys(item) if isinstance(item, CONTAINER_TYPES) else item
            for key, item in data.items()
        }
    return [camelize_keys(item) for item in data]


@lru_cache(maxsize=1024)
def _camelize_key(key: object) -> str:
    first_word, *other_words = str(key).split("_")
    return first_word + "".join(word.capitalize() for word in other_words)
