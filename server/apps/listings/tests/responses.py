def get_result_ids(response):
    assert response.status_code == 200, response.json()
    return [result["id"] for result in response.json()["results"]]


def get_ids(*listings):
    return [str(listing.id) for listing in listings]


def fetch_all_results(client, path, query=None):
    """Follow nextCursor to the last page and return every result."""
    results, cursor = [], ""
    while cursor is not None:
        page = client.get(path, {**(query or {}), "cursor": cursor}).json()
        results += page["results"]
        cursor = page["nextCursor"]
    return results
