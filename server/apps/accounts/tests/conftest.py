import re

import pytest


@pytest.fixture
def post_code_request(guest_client):
    def post_code_request(identifier, **fields):
        return guest_client.post("/auth/request-code", {"identifier": identifier, **fields})

    return post_code_request


@pytest.fixture
def receive_code(post_code_request, mailoutbox, sms_outbox):
    def receive_code(identifier):
        assert post_code_request(identifier).status_code == 204
        text = mailoutbox[-1].body if "@" in identifier else sms_outbox[-1].text
        return re.search(r"\d{6}", text)[0]

    return receive_code


@pytest.fixture
def verify_code(guest_client):
    def verify_code(identifier, code, **fields):
        return guest_client.post("/auth/verify", {"identifier": identifier, "code": code, **fields})

    return verify_code


@pytest.fixture
def sign_in(receive_code, verify_code):
    def sign_in(identifier, **fields):
        return verify_code(identifier, receive_code(identifier), **fields)

    return sign_in
