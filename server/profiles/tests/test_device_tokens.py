from accounts.models import DeviceToken
from tests.support.api import ApiClient


def register_token(api, token):
    assert api.put("/me/device-token", {"token": token, "platform": "ios"}).status_code == 204


def get_user_ids_by_token():
    return dict(DeviceToken.objects.values_list("token", "session__user"))


def test_token_belongs_to_its_latest_user(owner_api, member, member_api):
    register_token(owner_api, "phone")
    register_token(member_api, "phone")

    assert get_user_ids_by_token() == {"phone": member.id}


def test_new_token_replaces_the_old_one_of_the_device(owner, owner_api):
    register_token(owner_api, "old")
    register_token(owner_api, "new")

    assert get_user_ids_by_token() == {"new": owner.id}


def test_unregistering_keeps_the_tokens_of_other_devices(owner, owner_api):
    register_token(owner_api, "phone")
    register_token(ApiClient.sign_in_as(owner), "tablet")

    owner_api.delete("/me/device-token")

    assert get_user_ids_by_token() == {"tablet": owner.id}


def test_sign_out_deletes_the_token(owner_api):
    register_token(owner_api, "phone")

    owner_api.post("/auth/sign-out")

    assert get_user_ids_by_token() == {}
