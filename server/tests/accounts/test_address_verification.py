from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pypdfium2
import pytest

from couvert.accounts.tasks import enqueue_unprinted_letters
from couvert.core.clock import get_now
from couvert.core.translations import Language
from tests.factories.accounts import create_account, create_client, create_user, create_user_client
from tests.support.mailbox import get_wrong_code, list_letters, read_last_letter, read_letter_code
from tests.support.tasks import pop_queued_tasks

ADDRESS = {"street": "Lindmattweg 12", "postcode": "8049", "town": "Zürich"}
NEW_ADDRESS = {"street": "Rue du Lac 3", "postcode": "1800", "town": "Vevey"}


def add_private_account(client):
    return client.post("/me/private-account", json={"birthDate": "1988-03-14", "address": ADDRESS})


def create_unverified_client(**user_values):
    client = create_user_client(create_user(**user_values))
    add_private_account(client)
    return client


def enter_code(client, code):
    return client.post("/me/address/verification", json={"code": code})


@pytest.fixture
def client_at_letter_limit(app, time_machine):
    """Return the client of a user whose letters were sent on 9, 10 and 11 January 2027."""
    time_machine.move_to(datetime(2027, 1, 9, 12, tzinfo=UTC), tick=False)
    client = create_unverified_client()
    for _ in range(2):
        list_letters()
        time_machine.shift(timedelta(days=1))
        client.post("/me/address/letter")
    assert len(list_letters()) == 3
    return client


def test_new_private_account_needs_verification():
    response = add_private_account(create_user_client(create_user()))

    assert response.json["needsAddressVerification"] is True


def test_second_private_account_is_refused():
    assert add_private_account(create_unverified_client()).json["code"] == "private_account_exists"


def test_code_of_the_letter_verifies_the_address():
    client = create_unverified_client()

    assert enter_code(client, read_letter_code()).json["addressVerified"] is True


def test_five_wrong_codes_invalidate_the_letter():
    client = create_unverified_client()
    code = read_letter_code()
    for _ in range(5):
        enter_code(client, get_wrong_code(code))

    assert enter_code(client, code).json["code"] == "code_attempts_exceeded"


def test_code_expires_after_thirty_days(time_machine):
    user = create_user()
    add_private_account(create_user_client(user))
    code = read_letter_code()

    time_machine.move_to(get_now() + timedelta(days=30))

    assert enter_code(create_user_client(user), code).json["code"] == "code_expired"


def test_new_letter_invalidates_the_previous_code():
    client = create_unverified_client()
    previous_code = read_letter_code()

    client.post("/me/address/letter")

    assert enter_code(client, previous_code).json["code"] == "wrong_code"


def test_fourth_letter_in_a_week_is_refused():
    client = create_unverified_client()

    statuses = [client.post("/me/address/letter").status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


def test_changed_address_is_unverified():
    response = create_client(create_account()).put("/me/address", json=NEW_ADDRESS)

    assert response.json["addressVerified"] is False


def test_changed_address_gets_a_letter():
    create_client(create_account()).put("/me/address", json=NEW_ADDRESS)

    assert "Anna Keller\r\nRue du Lac 3\r\n1800 Vevey" in read_last_letter()


def test_code_sent_to_the_previous_address_does_not_verify_the_new_one():
    client = create_unverified_client()
    previous_code = read_letter_code()

    client.put("/me/address", json=NEW_ADDRESS)

    assert enter_code(client, previous_code).json["code"] == "wrong_code"


def test_unchanged_address_stays_verified():
    response = create_client(create_account()).put("/me/address", json=ADDRESS)

    assert response.json["addressVerified"] is True


def test_repeated_private_account_request_creates_one_account_and_letter():
    client = create_user_client(create_user())
    body = {"clientId": uuid4(), "birthDate": "1988-03-14", "address": ADDRESS}

    first, second = (client.post("/me/private-account", json=body).json for _ in range(2))

    assert (second["id"], len(list_letters())) == (first["id"], 1)


def test_repeated_private_account_request_applies_a_corrected_address():
    client = create_user_client(create_user())
    body = {"clientId": uuid4(), "birthDate": "1988-03-14", "address": ADDRESS}
    client.post("/me/private-account", json=body)

    client.post("/me/private-account", json=body | {"address": NEW_ADDRESS})

    assert client.get("/me").json["privateAddress"] == NEW_ADDRESS


def test_repeated_letter_request_sends_one_new_letter():
    client = create_unverified_client()
    body = {"clientId": uuid4()}
    client.post("/me/address/letter", json=body)
    code = read_letter_code()

    assert client.post("/me/address/letter", json=body).status_code == 200
    assert enter_code(client, code).json["addressVerified"] is True


def test_profile_names_the_end_of_the_letter_limit(client_at_letter_limit):
    assert client_at_letter_limit.get("/me").json["nextLetterAt"] == "2027-01-16T12:00:00+00:00"


def test_address_can_be_corrected_at_the_letter_limit(client_at_letter_limit):
    profile = client_at_letter_limit.put("/me/address", json=NEW_ADDRESS).json

    assert (profile["privateAddress"], profile["letterSentAt"]) == (NEW_ADDRESS, None)
    assert len(list_letters()) == 3


def test_further_correction_keeps_the_date_of_the_postponed_letter(client_at_letter_limit):
    client_at_letter_limit.put("/me/address", json=NEW_ADDRESS)

    profile = client_at_letter_limit.put("/me/address", json=ADDRESS).json

    assert profile["nextLetterAt"] == "2027-01-16T12:00:00+00:00"


def test_postponed_letter_is_sent_when_the_limit_ends(client_at_letter_limit, time_machine):
    client_at_letter_limit.put("/me/address", json=NEW_ADDRESS)
    list_letters()
    time_machine.move_to(datetime(2027, 1, 16, 12, tzinfo=UTC))

    enqueue_unprinted_letters()

    assert "Rue du Lac 3" in read_last_letter()


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [
        (Language.DE, "Bestätigen Sie Ihre Adresse"),
        (Language.FR, "Confirmez votre adresse"),
        (Language.IT, "Confermi il suo indirizzo"),
        (Language.EN, "Confirm your address"),
    ],
)
def test_letter_is_in_the_language_of_the_user(language, expected_title):
    create_unverified_client(language=language)

    assert expected_title in read_last_letter()


def test_letter_is_one_a4_page_with_the_longest_name():
    create_unverified_client(name="W" * 70, language=Language.DE)

    [page] = pypdfium2.PdfDocument(list_letters()[0].pdf)

    assert [round(points) for points in page.get_size()] == [595, 842]


def test_markup_in_the_name_is_printed_as_text():
    create_unverified_client(name="<b>Anna</b> {name}")

    assert "Dear <b>Anna</b> {name}" in read_last_letter()


def test_periodic_task_sends_a_letter_whose_task_was_lost():
    create_unverified_client()
    pop_queued_tasks()

    enqueue_unprinted_letters()

    assert len(list_letters()) == 1


def test_repeated_task_sends_one_letter():
    create_unverified_client()

    enqueue_unprinted_letters()

    assert len(list_letters()) == 1
