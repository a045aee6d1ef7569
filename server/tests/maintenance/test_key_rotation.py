import pytest
from sqlalchemy import select, text

from couvert.core.database import db
from couvert.core.encryption import KeyRing
from couvert.core.file_storage import get_file_path, read_file
from couvert.documents.models import Document
from couvert.maintenance.key_rotation import RotationResult, rotate_keys
from tests.factories.accounts import create_account, create_client
from tests.factories.documents import create_document

NEW_KEY = b"n" * 32


class InterruptedKeyRing(KeyRing):
    remaining_encryption_count = 3

    def encrypt(self, *args):
        if self.remaining_encryption_count == 0:
            raise KeyboardInterrupt
        self.remaining_encryption_count -= 1
        return super().encrypt(*args)


@pytest.fixture
def account():
    return create_account()


@pytest.fixture
def document(account):
    return create_document(account, title="Police", text_content="Hausrat", content=b"%PDF-1.7")


@pytest.fixture
def both_keys(app, settings, document):
    keys = {**settings.encryption_keys, 2: NEW_KEY}
    app.extensions["key_ring"] = KeyRing(keys, active_version=2)
    return keys


def remove_old_key(app):
    app.extensions["key_ring"] = KeyRing({2: NEW_KEY}, active_version=2)


def test_rows_decrypt_without_the_old_key(app, account, document, both_keys):
    rotate_keys()
    remove_old_key(app)

    assert create_client(account).get(f"/documents/{document.id}").json["title"] == "Police"


def test_files_decrypt_without_the_old_key(app, account, document, both_keys):
    rotate_keys()
    remove_old_key(app)

    assert create_client(account).get(f"/documents/{document.id}/file").data == b"%PDF-1.7"


def test_search_works_without_the_old_key(app, account, both_keys):
    rotate_keys()
    remove_old_key(app)

    response = create_client(account).post("/search", json={"query": "hausrat"})

    assert [item["document"]["title"] for item in response.json["items"]] == ["Police"]


def test_second_rotation_changes_nothing(both_keys):
    rotate_keys()

    assert rotate_keys() == RotationResult(row_count=0, file_count=0, remaining_row_count=0)


def test_interrupted_rotation_completes_when_run_again(app, account, document, both_keys):
    app.extensions["key_ring"] = InterruptedKeyRing(both_keys, active_version=2)
    with pytest.raises(KeyboardInterrupt):
        rotate_keys()
    db.session.rollback()
    app.extensions["key_ring"] = KeyRing(both_keys, active_version=2)

    rotate_keys()
    remove_old_key(app)

    assert create_client(account).get(f"/documents/{document.id}/file").data == b"%PDF-1.7"


def test_command_fails_while_a_locked_row_keeps_the_old_key(app, both_keys):
    with db.engine.begin() as other_connection:
        other_connection.execute(select(Document.id).with_for_update(key_share=True))

        result = app.test_cli_runner().invoke(args=["storage", "rotate-keys"])

    assert result.exit_code == 1
    assert "1 rows still use an earlier key" in result.output


def test_command_names_a_damaged_file_and_rotates_the_others(app, document, both_keys):
    get_file_path(document.thumbnail_file_key).write_bytes(b"damaged")

    result = app.test_cli_runner().invoke(args=["storage", "rotate-keys"])
    remove_old_key(app)

    assert f"Cannot decrypt file {document.thumbnail_file_key}" in result.output
    assert (result.exit_code, read_file(document.file_key)) == (1, b"%PDF-1.7")


def test_command_names_a_damaged_row_and_rotates_the_others(app, account, document, both_keys):
    db.session.execute(text("UPDATE accounts SET name = 'damaged'"))
    db.session.commit()

    result = app.test_cli_runner().invoke(args=["storage", "rotate-keys"])
    remove_old_key(app)

    assert f"Cannot decrypt accounts row {account.id}" in result.output
    assert (result.exit_code, db.session.scalar(select(Document.title))) == (1, "Police")
