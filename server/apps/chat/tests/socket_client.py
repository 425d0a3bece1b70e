import json
from uuid import uuid4

from asgiref.testing import ApplicationCommunicator
from channels.testing import WebsocketCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 20


class SocketClient(WebsocketCommunicator):
    # Channels' overrides disable close_old_connections, which would exhaust the connection pool.
    send_input = ApplicationCommunicator.send_input
    receive_output = ApplicationCommunicator.receive_output

    def __init__(self, path="/ws"):
        super().__init__(application, path)

    async def send_frame(self, frame_type, **data):
        await self.send_to(json.dumps({"type": frame_type, "data": data}, default=str))

    async def send_message(self, conversation, text="Hello", message_id=None):
        await self.send_frame(
            "message:send", id=message_id or uuid4(), conversationId=conversation.id, text=text
        )

    async def receive_frame(self):
        return await self.receive_json_from(TIMEOUT_SECONDS)

    async def receive_data(self, frame_type):
        """Return the data of the next frame of `frame_type`, skipping frames of other types."""
        while (frame := await self.receive_frame())["type"] != frame_type:
            pass
        return frame["data"]

    async def receive_close_code(self):
        while (event := await self.receive_output(TIMEOUT_SECONDS))["type"] != "websocket.close":
            pass
        return event["code"]

    async def close(self):
        await self.disconnect(timeout=TIMEOUT_SECONDS)
