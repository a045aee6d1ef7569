import pytest

from tests.factories.accounts import PASSWORD, create_user
from tests.support.mailbox import get_wrong_code, read_mail_code

EMAIL = "anna@example.ch"


@pytest.fixture
def create_remote_client(app):
    create_user(EMAIL)

    def create_client(number):
        client = app.test_client()
        client.environ_base["REMOTE_ADDR"] = f"127.0.0.{number}"
        return client

    return create_client


def submit_passwords(client, passwords):
    return [
        client.post("/auth/sign-in", json={"email": EMAIL, "password": password}).status_code
        for password in passwords
    ]


def request_reset(client):
    challenge_id = client.post("/auth/password-reset", json={"email": EMAIL}).json["challengeId"]
    return {"challengeId": challenge_id, "code": read_mail_code(EMAIL), "newPassword": "x" * 10}


def confirm_reset(client, confirmation):
    return client.post("/auth/password-reset/confirm", json=confirmation)


def enter_five_wrong_reset_codes(client):
    confirmation = request_reset(client)
    confirmation["code"] = get_wrong_code(confirmation["code"])
    return [confirm_reset(client, confirmation).json["code"] for _ in range(5)]


def test_ten_wrong_passwords_block_their_client(create_remote_client):
    statuses = submit_passwords(create_remote_client(2), ["wrong password"] * 10 + [PASSWORD])

    assert statuses == [422] * 10 + [429]


def test_wrong_passwords_of_another_client_do_not_block_the_owner(create_remote_client):
    submit_passwords(create_remote_client(2), ["wrong password"] * 11)

    assert submit_passwords(create_remote_client(3), [PASSWORD]) == [202]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:1:2::a", "2001:db8:1:2::b", 429),
        ("2001:db8:1:2::a", "2001:db8:1:3::a", 202),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(
    client, first_address, second_address, expected_status
):
    create_user(EMAIL)
    client.environ_base["REMOTE_ADDR"] = first_address
    submit_passwords(client, ["wrong password"] * 10)

    client.environ_base["REMOTE_ADDR"] = second_address

    assert submit_passwords(client, [PASSWORD]) == [expected_status]


def test_correct_password_resets_the_count(create_remote_client):
    statuses = submit_passwords(create_remote_client(2), (["wrong password"] * 9 + [PASSWORD]) * 2)

    assert statuses[-1] == 202


def test_address_accepts_no_reset_code_after_twenty_wrong_ones(create_remote_client):
    for number in range(2, 6):
        assert enter_five_wrong_reset_codes(create_remote_client(number)) == ["wrong_code"] * 5
    client = create_remote_client(6)

    assert confirm_reset(client, request_reset(client)).json["code"] == "too_many_attempts"


def test_wrong_reset_codes_of_one_client_do_not_block_the_owner(create_remote_client):
    for _ in range(5):
        enter_five_wrong_reset_codes(create_remote_client(2))
    owner_client = create_remote_client(3)

    assert confirm_reset(owner_client, request_reset(owner_client)).status_code == 201


def test_reset_requests_are_limited_for_their_client_only(create_remote_client):
    clients = [create_remote_client(2)] * 11 + [create_remote_client(3)]

    responses = [client.post("/auth/password-reset", json={"email": EMAIL}) for client in clients]

    assert [response.status_code for response in responses] == [202] * 10 + [429, 202]
