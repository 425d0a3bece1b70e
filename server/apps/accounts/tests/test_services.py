from apps.accounts.models import OneTimeCode, UserBlock
from apps.accounts.services import anonymize_user, deactivate_user, reactivate_user, update_user
from apps.accounts.tests.factories import UserBlockFactory


def test_reactivation_does_not_restore_tokens(user, user_client):
    deactivate_user(user)

    reactivate_user(user)

    assert user_client.get("/me").status_code == 401


def test_anonymize_user_erases_personal_fields(user):
    anonymize_user(user)

    user.refresh_from_db()
    assert (user.display_name, user.email, user.phone, user.is_deleted) == ("", None, None, True)


def test_anonymize_user_deletes_codes(user, receive_code):
    receive_code(user.email)

    anonymize_user(user)

    assert not OneTimeCode.objects.exists()


def test_deleted_user_cannot_be_reactivated(user):
    anonymize_user(user)

    reactivate_user(user)

    user.refresh_from_db()
    assert not user.is_active


def test_late_update_writes_nothing_to_deleted_user(user):
    anonymize_user(user)

    update_user(user, display_name="Sara")

    assert user.display_name == ""


def test_filter_between_finds_block_in_reverse_direction():
    block = UserBlockFactory()
    UserBlockFactory(blocker=block.blocker)

    assert UserBlock.objects.filter_between(block.blocked_id, block.blocker_id).get() == block
