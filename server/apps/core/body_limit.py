from http import HTTPStatus

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

PLAIN_TEXT_HEADER = (b"content-type", b"text/plain; charset=utf-8")


class BodyLimitMiddleware:
    """Starlette's early refusal of an oversized body, in the API's error format."""

    def __init__(self, app: ASGIApp, max_bytes: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_bytes)
        self.error_response = JSONResponse(
            {"code": "payload_too_large", "detail": f"Request body exceeds {max_bytes} bytes."},
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_refused = PLAIN_TEXT_HEADER in message["headers"]
            if not is_refused:
                await send(message)

        await self.app(scope, receive, send_unless_refused)
        if is_refused:
            await self.error_response(scope, receive, send)
