"""The header by which the app distinguishes the API's responses from those of a proxy."""

from flask import Response, request

RESPONSE_MARKER_HEADER = "X-Couvert-Method"


def add_response_marker(response: Response) -> Response:
    """Name the handled method, since a redirect can turn the app's write into a GET.

    The web app's pages get no marker, so that a redirect to one of them is not a result.
    """
    if not request.path.startswith("/web/"):
        response.headers[RESPONSE_MARKER_HEADER] = request.method
    return response
