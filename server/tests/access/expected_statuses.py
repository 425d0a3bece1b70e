"""The status that each route answers to each role.

A name in braces is the id of a resource that belongs to the owner; conftest.py creates them.
"""

ROLES = ("guest", "other_user", "owner", "coordinator")

# fmt: off
EXPECTED_STATUSES = {
    "GET /health":                                        (204, 204, 204, 204),
    "GET /admin/":                                        (302, 302, 302, 302),

    "POST /auth/request-code":                            (204, 204, 204, 204),
    "POST /auth/verify":                                  (200, 200, 200, 200),
    "POST /auth/sign-out":                                (401, 204, 204, 204),
    "GET /me":                                            (401, 200, 200, 200),
    "PATCH /me":                                          (401, 200, 200, 200),
    "DELETE /me":                                         (401, 204, 204, 204),
    "PUT /me/phone":                                      (401, 200, 200, 200),
    "PUT /me/device-token":                               (401, 204, 204, 204),
    "DELETE /me/device-token":                            (401, 204, 204, 204),

    "GET /cities":                                        (200, 200, 200, 200),
    "GET /cities/riyadh/districts":                       (200, 200, 200, 200),
    "GET /geo/resolve?lat=24.7&lng=46.7":                 (200, 200, 200, 200),

    "POST /media":                                        (401, 201, 201, 201),
    "GET /media/{upload}":                                (401, 404, 200, 404),
    "POST /media/{upload}/chunks?offset=0":               (401, 404, 200, 404),
    "POST /media/{failed_upload}/restart":                (401, 404, 200, 404),

    "GET /listings":                                      (200, 200, 200, 200),
    "GET /listings/count":                                (200, 200, 200, 200),
    "GET /listings/map?bbox=46,24,47,25&zoom=9":          (200, 200, 200, 200),
    "GET /listings/nearby?lat=24.7&lng=46.7":             (200, 200, 200, 200),
    # The body attaches a photo of the owner, which no other role may use.
    "POST /listings":                                     (401, 422, 201, 422),
    "GET /listings/{listing}":                            (200, 200, 200, 200),
    "GET /listings/{paused_listing}":                     (404, 404, 200, 404),
    "PATCH /listings/{listing}":                          (401, 403, 200, 403),
    "DELETE /listings/{listing}":                         (401, 403, 204, 403),
    "GET /listings/{listing}/phone":                      (200, 200, 200, 200),
    "GET /listings/{paused_listing}/phone":               (404, 404, 404, 404),
    "POST /listings/{listing}/view":                      (204, 204, 204, 204),
    "GET /listings/{listing}/stats":                      (401, 403, 200, 403),
    "GET /me/listings":                                   (401, 200, 200, 200),
    "GET /me/listings/totals":                            (401, 200, 200, 200),
    "GET /favourites":                                    (401, 200, 200, 200),
    "PUT /favourites/{listing}":                          (401, 204, 403, 204),
    "DELETE /favourites/{listing}":                       (401, 204, 204, 204),

    "GET /conversations":                                 (401, 200, 200, 200),
    "POST /conversations":                                (401, 201, 422, 201),
    "GET /conversations/unread-count":                    (401, 200, 200, 200),
    "GET /conversations/{conversation}":                  (401, 404, 200, 404),
    "GET /conversations/{conversation}/messages":         (401, 404, 200, 404),

    "GET /inspections":                                   (401, 200, 200, 200),
    "GET /inspections?scope=all":                         (401, 403, 403, 200),
    "POST /inspections":                                  (401, 201, 422, 201),
    "GET /inspections/counts":                            (401, 403, 403, 200),
    "GET /inspections/{inspection}":                      (401, 404, 200, 200),
    "PATCH /inspections/{inspection}":                    (401, 403, 403, 200),
    "POST /inspections/{inspection}/cancel":              (401, 404, 200, 200),
    "PUT /inspections/{finished_inspection}/report":      (401, 403, 403, 200),
    # Only the signed token of reportUrl opens a report, whoever the caller is.
    "GET /inspections/{finished_inspection}/report.pdf":  (403, 403, 403, 403),

    "POST /abuse-reports":                                (401, 201, 422, 201),
    "GET /blocks":                                        (401, 200, 200, 200),
    "PUT /blocks/{owner}":                                (401, 204, 422, 204),
    "DELETE /blocks/{owner}":                             (401, 204, 204, 204),
    "GET /users/{owner}":                                 (200, 200, 200, 200),

    "GET /l/{listing}":                                   (200, 200, 200, 200),
    "GET /l/{paused_listing}":                            (404, 404, 404, 404),
    "GET /.well-known/apple-app-site-association":        (200, 200, 200, 200),
    "GET /.well-known/assetlinks.json":                   (200, 200, 200, 200),
}
# fmt: on
