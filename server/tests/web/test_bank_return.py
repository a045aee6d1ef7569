import logging

PAGE = "/web/bank-consent"


def test_page_opens_the_app_with_the_parameters_of_the_bank(client):
    query = {"state": "s1", "code": "a+b c", "iss": "https://bank.example", "other": "1"}

    response = client.get(PAGE, query_string=query)

    assert response.headers["Refresh"] == (
        "0; url=couvert://bank-consent?state=s1&code=a%2Bb%20c&iss=https%3A%2F%2Fbank.example"
    )


def test_page_has_a_button_that_opens_the_app(client):
    page = client.get(f"{PAGE}?state=s1&error=access_denied").text

    assert 'href="couvert://bank-consent?state=s1&amp;error=access_denied"' in page


def test_code_reaches_no_referrer_and_no_cache(client):
    headers = client.get(f"{PAGE}?state=s1&code=c1").headers

    assert (headers["Referrer-Policy"], headers["Cache-Control"]) == ("no-referrer", "no-store")


def test_code_is_not_logged(client, caplog):
    with caplog.at_level(logging.INFO):
        client.get(f"{PAGE}?state=s1&code=c1")

    assert caplog.messages == ["GET /web/bank-consent"]


def test_page_without_a_state_does_not_exist(client):
    assert client.get(PAGE).status_code == 404
