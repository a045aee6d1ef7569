import pytest


@pytest.mark.parametrize("page", ["help", "terms", "privacy"])
def test_page_redirects_to_its_setting_in_the_language_of_the_link(client, page):
    response = client.get(f"/web/{page}?language=fr")

    assert response.location == f"https://www.couvert.example/fr/{page}"


@pytest.mark.parametrize("page", ["help", "terms", "privacy"])
def test_footer_links_to_the_page(client, page):
    assert f'href="/web/{page}"' in client.get("/web/").text
