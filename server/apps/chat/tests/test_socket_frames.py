from uuid import uuid4

import pytest
from channels.db import database_sync_to_async

from apps.chat.models import MAX_MESSAGE_LENGTH, Message
from apps.notifications.models import Notification

pytestmark = pytest.mark.django_db(transaction=True)

fetch_rows = database_sync_to_async(list)


async def test_message_reaches_every_device_of_both_parties(open_socket, conversation):
    users = [conversation.seeker, conversation.seeker, conversation.advertiser]
    sockets = [await open_socket(user) for user in users]

    await sockets[0].send_message(conversation, "السلام عليكم")

    for socket in sockets:
        assert (await socket.receive_data("message:new"))["text"] == "السلام عليكم"


async def test_message_is_stored_before_it_is_acknowledged(open_socket, conversation, user):
    socket = await open_socket(user)

    await socket.send_frame("message:send", conversationId=conversation.id, text="Hello")

    acknowledgement = await socket.receive_data("message:new")
    [message] = await fetch_rows(Message.objects.all())
    assert acknowledgement["id"] == str(message.id)


async def test_read_receipt_reaches_sender(open_socket, conversation, user):
    sender_socket = await open_socket(user)
    reader_socket = await open_socket(conversation.advertiser)
    await sender_socket.send_message(conversation)
    message = await reader_socket.receive_data("message:new")

    await reader_socket.send_frame(
        "message:read", conversationId=conversation.id, messageId=message["id"]
    )

    receipt = await sender_socket.receive_data("message:read")
    assert receipt["messageId"] == message["id"]
    assert receipt["readerId"] == str(conversation.advertiser_id)


async def test_connected_recipient_receives_notification(open_socket, conversation, user):
    recipient_socket = await open_socket(conversation.advertiser)

    await (await open_socket(user)).send_message(conversation, "Hello")

    assert (await recipient_socket.receive_data("notification:new"))["body"] == "Hello"


async def test_next_connection_receives_newest_notification(open_socket, conversation, user):
    sender_socket = await open_socket(user)
    for text in ["Older", "Newest"]:
        await sender_socket.send_message(conversation, text)
        await sender_socket.receive_data("message:new")

    recipient_socket = await open_socket(conversation.advertiser)

    assert (await recipient_socket.receive_data("notification:new"))["body"] == "Newest"


async def test_notification_ack_is_recorded(open_socket, conversation, user):
    recipient_socket = await open_socket(conversation.advertiser)
    await (await open_socket(user)).send_message(conversation)
    notification = await recipient_socket.receive_data("notification:new")

    await recipient_socket.send_frame("notification:ack", id=notification["id"])
    await recipient_socket.close()

    assert await fetch_rows(Notification.objects.unacknowledged()) == []


@pytest.mark.parametrize(
    "text", ["م" * MAX_MESSAGE_LENGTH, "🏠" * MAX_MESSAGE_LENGTH, "<b>a\nb</b>"]
)
async def test_valid_text_is_kept_verbatim(open_socket, conversation, user, text):
    socket = await open_socket(user)

    await socket.send_message(conversation, text)

    assert (await socket.receive_data("message:new"))["text"] == text


@pytest.mark.parametrize("text", ["a" * (MAX_MESSAGE_LENGTH + 1), " \n", "a\0", "\ud800", None, []])
async def test_invalid_text_gets_error_with_message_id(open_socket, conversation, user, text):
    socket = await open_socket(user)
    message_id = uuid4()

    await socket.send_message(conversation, text, message_id)

    error = await socket.receive_data("error")
    assert (error["id"], error["code"]) == (str(message_id), "validation_error")


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        ({"text_data": "not JSON"}, "malformed_frame"),
        ({"text_data": "[]"}, "malformed_frame"),
        ({"text_data": "[" * 5000}, "malformed_frame"),
        ({"text_data": '{"type": "message:send"}'}, "malformed_frame"),
        ({"text_data": '{"type": [], "data": {}}'}, "malformed_frame"),
        ({"bytes_data": b"\xff"}, "malformed_frame"),
        ({"text_data": '{"type": "typing", "data": {"id": 7}}'}, "unknown_frame_type"),
        ({"text_data": " " * 70_000}, "payload_too_large"),
    ],
)
async def test_malformed_frame_gets_error_frame(open_socket, user, content, expected_code):
    socket = await open_socket(user)

    await socket.send_to(**content)

    assert (await socket.receive_data("error"))["code"] == expected_code


async def test_socket_stays_open_after_malformed_frame(open_socket, conversation, user):
    socket = await open_socket(user)
    await socket.send_to("not JSON")

    await socket.send_message(conversation, "Hello")

    assert (await socket.receive_data("message:new"))["text"] == "Hello"


async def test_200_messages_across_disconnects_arrive_once_in_order(open_socket, conversation):
    expected_texts = [f"Message {index}" for index in range(200)]
    recipient_socket = await open_socket(conversation.advertiser)
    sender_socket = await open_socket(conversation.seeker)

    for index, text in enumerate(expected_texts):
        message_id = uuid4()
        await sender_socket.send_message(conversation, text, message_id)
        if index % 10 == 0:
            await sender_socket.close()
            sender_socket = await open_socket(conversation.seeker)
            await sender_socket.send_message(conversation, text, message_id)
        await sender_socket.receive_data("message:new")

    received = [await recipient_socket.receive_data("message:new") for _ in expected_texts]
    assert [message["text"] for message in received] == expected_texts
