from datetime import timedelta
from functools import partial

import pytest
import time_machine
from flask import current_app
from sqlalchemy import func, select, text

from couvert.core.clock import get_now
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import KeyRing
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.documents import index_lookup, index_merging, index_segments
from couvert.documents.index_lookup import find_matches
from couvert.documents.index_merging import merge_next_segment
from couvert.documents.models import IndexSegment, TermList
from couvert.maintenance.key_rotation import rotate_keys
from couvert.search_terms import segment_format
from tests.factories.accounts import create_account, create_client
from tests.factories.documents import create_document
from tests.support.concurrency import run_concurrently
from tests.support.documents import merge_index, search_items, search_titles
from tests.support.tasks import run_queued_tasks

NEW_KEY = bytes(range(32))


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def run_scheduled_merge():
    enqueue_after_commit(TaskName.ENQUEUE_DUE_INDEX_MERGES)
    run_queued_tasks()


def call_before(monkeypatch, module, function_name, action):
    """Run `action` in another transaction, before the next call of the function."""
    function = getattr(module, function_name)

    def run_action_first(*arguments):
        monkeypatch.setattr(module, function_name, function)
        with current_app.app_context():
            action()
        return function(*arguments)

    monkeypatch.setattr(module, function_name, run_action_first)


@pytest.fixture
def small_segments(monkeypatch):
    monkeypatch.setattr(segment_format, "MAX_SEGMENT_WEIGHT", 1_200)


@pytest.fixture
def fetched_segment_ids(monkeypatch):
    segment_ids = []
    fetch_segment = index_segments.fetch_segment

    def record_fetch(segment_id):
        segment_ids.append(segment_id)
        return fetch_segment(segment_id)

    monkeypatch.setattr(index_segments, "fetch_segment", record_fetch)
    index_segments.clear_segment_cache()
    yield segment_ids
    index_segments.clear_segment_cache()


def test_search_finds_merged_and_unmerged_documents(account, client):
    create_document(account, title="Old lease")
    merge_index(account)
    create_document(account, title="New lease")

    assert search_titles(client, "lease") == ["New lease", "Old lease"]


def test_segment_of_another_account_is_not_searched(account):
    create_document(account, title="Lease")
    merge_index(account)
    other_account = create_account()
    create_document(other_account, title="Bill")

    assert search_titles(create_client(other_account), "lease") == []


def test_term_list_outranks_the_segment(account, client):
    document = create_document(account, title="Draft")
    merge_index(account)

    client.patch(f"/documents/{document.id}", json={"title": "Lease"})

    assert (search_titles(client, "draft"), search_titles(client, "lease")) == ([], ["Lease"])


@pytest.mark.usefixtures("small_segments")
def test_merge_replaces_the_terms_in_an_earlier_segment(account, client):
    documents = [create_document(account, title=f"Draft {number}") for number in range(5)]
    merge_index(account)
    search_titles(client, "draft")
    client.patch(f"/documents/{documents[1].id}", json={"title": "Lease"})

    merge_index(account)

    assert count_rows(IndexSegment) == 3
    assert search_titles(client, "draft") == ["Draft 4", "Draft 3", "Draft 2", "Draft 0"]


def test_merge_erases_the_terms_of_a_purged_document(account, client):
    document = create_document(account, title="Lease")
    create_document(account, title="Bill")
    merge_index(account)
    client.delete(f"/documents/{document.id}")
    assert client.delete(f"/trash/{document.id}").status_code == 204

    merge_index(account)

    assert (count_rows(TermList), find_matches(account.id, "lease")) == (0, {})


def test_rename_during_a_merge_is_kept(account, client, monkeypatch):
    path = f"/documents/{create_document(account, title='Draft').id}"
    call_before(
        monkeypatch,
        index_merging,
        "insert_segment",
        lambda: client.patch(path, json={"title": "Lease"}),
    )

    merge_next_segment(account.id)
    db.session.commit()

    assert search_titles(client, "lease") == ["Lease"]


def test_search_survives_a_merge_that_replaces_its_segment(account, monkeypatch):
    create_document(account, title="Lease")
    merge_index(account)
    create_document(account, title="Bill")
    call_before(monkeypatch, index_lookup, "load_segment", lambda: merge_index(account))

    assert list(find_matches(account.id, "lease")) == [1]


def test_segment_survives_a_key_rotation(app, account, monkeypatch):
    create_document(account, title="Lease")
    merge_index(account)
    old_keys = get_settings().encryption_keys
    monkeypatch.setitem(app.extensions, "key_ring", KeyRing(old_keys | {2: NEW_KEY}, 2))

    rotate_keys()

    monkeypatch.setitem(app.extensions, "key_ring", KeyRing({2: NEW_KEY}, 2))
    assert list(find_matches(account.id, "lease")) == [1]


def test_stored_index_contains_no_plaintext(account):
    create_document(account, text_content="lastenvelo")
    merge_index(account)

    ciphertexts = db.session.scalars(
        text("SELECT ciphertext FROM index_segment_parts UNION ALL SELECT text FROM passages")
    )

    assert [b"lastenvelo" in ciphertext for ciphertext in ciphertexts] == [False, False]


def test_few_recent_term_lists_are_not_merged(account):
    create_document(account)

    run_scheduled_merge()

    assert count_rows(TermList) == 1


def test_term_lists_are_merged_after_a_day(account):
    create_document(account)

    with time_machine.travel(get_now() + timedelta(days=1)):
        run_scheduled_merge()

    assert (count_rows(TermList), count_rows(IndexSegment)) == (0, 1)


def test_large_term_list_is_merged_at_once(account):
    create_document(account, text_content=", ".join(f"term{number}" for number in range(20_000)))

    run_scheduled_merge()

    assert (count_rows(TermList), count_rows(IndexSegment)) == (0, 1)


def test_snippet_comes_from_the_last_page_of_a_long_document(account, client):
    create_document(account, text_content="Allgemeine Bedingungen.\n" * 2_000 + "Kündigung")
    merge_index(account)

    [item] = search_items(client, "kündigung")

    assert item["snippet"][-1] == {"text": "Kündigung", "isMatch": True}


def test_snippet_prefers_the_text_to_the_mail_body(account, client):
    create_document(account, text_content="Ihre Police", mail_body="Anbei die Police")

    [item] = search_items(client, "police")

    assert item["snippet"][0] == {"text": "Ihre ", "isMatch": False}


def test_concurrent_searches_fetch_a_segment_once(account, fetched_segment_ids):
    create_document(account)
    merge_index(account)

    run_concurrently([partial(search_titles, create_client(account), "policy") for _ in range(6)])

    assert len(fetched_segment_ids) == 1


def test_segment_above_search_cache_bytes_is_not_cached(
    account, client, settings, fetched_segment_ids, monkeypatch
):
    monkeypatch.setattr(settings, "search_cache_bytes", 10)
    create_document(account, title="Lease")
    merge_index(account)

    titles = [search_titles(client, "lease"), search_titles(client, "lease")]

    assert (titles, len(fetched_segment_ids)) == ([["Lease"], ["Lease"]], 2)
