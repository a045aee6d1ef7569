from tests.factories.accounts import create_business_account, create_client, create_member
from tests.factories.documents import (
    create_document,
    create_partner,
    create_recent_search,
    create_tag,
)


def record_queries(client, *queries):
    for query in queries:
        client.post("/recent-searches", json={"query": query})


def list_queries(client):
    return [item["query"] for item in client.get("/recent-searches").json["items"]]


def test_repeated_search_moves_to_the_top(client):
    record_queries(client, "premium", "lease", "Premium ")

    assert list_queries(client) == ["Premium", "lease"]


def test_history_keeps_the_latest_ten_searches(client):
    record_queries(client, *"abcdefghijkl")

    assert list_queries(client) == list("lkjihgfedc")


def test_empty_search_is_not_recorded(client):
    record_queries(client, "  ")

    assert list_queries(client) == []


def test_recent_search_can_be_run_again_with_its_filters(account, client):
    tag = create_tag(account)
    create_document(account, title="Premium 2025", tags=[tag])
    create_document(account, title="Premium 2026")
    filters = {"tagIds": [tag.id], "dateFrom": "2020-01-01", "type": "other"}
    client.post("/recent-searches", json={"query": "premium", "filters": filters})

    [recent_search] = client.get("/recent-searches").json["items"]
    [result] = client.post("/search", json=recent_search).json["items"]

    assert result["document"]["title"] == "Premium 2025"


def test_one_search_can_be_removed(client):
    record_queries(client, "premium", "lease")
    latest_search = client.get("/recent-searches").json["items"][0]

    client.delete(f"/recent-searches/{latest_search['id']}")

    assert list_queries(client) == ["premium"]


def test_clearing_affects_only_the_own_history():
    account = create_business_account()
    owner_client, member = create_client(account), create_member(account)
    record_queries(owner_client, "salary")
    create_recent_search(member, "lease")

    owner_client.delete("/recent-searches")

    assert list_queries(owner_client) == []
    assert list_queries(create_client(account, member.user)) == ["lease"]


def test_completed_query_replaces_its_prefix(client):
    record_queries(client, "lease", "prem", "premium")

    assert list_queries(client) == ["premium", "lease"]


def test_completed_query_replaces_a_prefix_in_another_case(client):
    record_queries(client, "prem", "Premium")

    assert list_queries(client) == ["Premium"]


def test_search_for_a_deleted_tag_is_not_listed(account, client):
    tag = create_tag(account)
    client.post("/recent-searches", json={"filters": {"tagIds": [tag.id]}})

    client.delete(f"/tags/{tag.id}")

    assert list_queries(client) == []


def test_search_for_a_deleted_partner_is_not_listed(account, client):
    partner = create_partner(account)
    client.post("/recent-searches", json={"filters": {"partnerId": partner.id}})

    client.delete(f"/partners/{partner.id}")

    assert list_queries(client) == []


def test_search_for_a_sender_follows_it_when_it_becomes_a_partner(account, client):
    sender_key = create_document(account, sender_name="Alvetta AG").sender_hash.hex()
    client.post("/recent-searches", json={"filters": {"senderKey": sender_key}})

    partner = client.post("/partners", json={"name": "Alvetta AG", "kind": "company"}).json

    [search] = client.get("/recent-searches").json["items"]
    assert (search["filters"]["partnerId"], search["filters"]["senderKey"]) == (partner["id"], None)
