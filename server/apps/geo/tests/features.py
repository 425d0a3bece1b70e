import json


def build_ring(west, south, east, north):
    return [[west, south], [east, south], [east, north], [west, north], [west, south]]


JEDDAH_RING = build_ring(39.10, 21.50, 39.15, 21.55)


def build_feature(ring=JEDDAH_RING, **properties):
    return {
        "type": "Feature",
        "properties": {"name_ar": "الشاطئ", "name_en": "Ash Shati"} | properties,
        "geometry": {"type": "Polygon", "coordinates": [ring]},
    }


def write_feature_collection(directory, features, encoding="utf-8"):
    path = directory / "districts.geojson"
    document = {"type": "FeatureCollection", "features": features}
    path.write_text(json.dumps(document, ensure_ascii=False), encoding=encoding)
    return path
