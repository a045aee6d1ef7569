from couvert.api.responses.documents import describe_documents
from couvert.core.pagination import Page
from couvert.documents.search import SearchResult


def describe_search_page(page: Page[SearchResult]) -> dict[str, object]:
    summaries = describe_documents([result.document for result in page.items])
    items = [
        {
            "document": summary,
            "title": result.title,
            "sender": result.sender,
            "snippet": result.snippet,
        }
        for result, summary in zip(page.items, summaries, strict=True)
    ]
    return {"items": items, "next_cursor": page.next_cursor}
