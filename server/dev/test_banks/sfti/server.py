"""Serves an `SftiBank` over HTTPS, to clients with a certificate of its own authority."""

import socket
import ssl
from pathlib import Path
from threading import Thread
from typing import Self

import trustme
from flask import Flask, Response, g, jsonify, request
from werkzeug.serving import WSGIRequestHandler, make_server

from dev.test_banks.sfti import api, oauth
from dev.test_banks.sfti.bank import CLIENT_ID, ISSUER, SCOPES, TARGET_ID, Exchange, Fault, SftiBank

BANK_ID = "rigiblick"
SHUTDOWN_POLL_SECONDS = 0.05


class SilentRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """`SftiBank.exchanges` is the access log."""


class SftiBankServer:
    """A context manager. It writes `banks_file` and the client's certificate into `directory`."""

    def __init__(self, directory: Path, bank: SftiBank | None = None) -> None:
        self.bank = bank or SftiBank()
        self.banks_file = directory / "banks.toml"

        authority = trustme.CA()
        tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        tls_context.verify_mode = ssl.CERT_REQUIRED
        authority.configure_trust(tls_context)
        authority.issue_cert("127.0.0.1").configure_cert(tls_context)
        self._server = make_server(
            "127.0.0.1",
            0,
            self._create_app(),
            threaded=True,
            request_handler=SilentRequestHandler,
            ssl_context=tls_context,
        )
        self.url = f"https://127.0.0.1:{self._server.server_port}"
        self._write_client_files(directory, authority)

    def __enter__(self) -> Self:
        Thread(target=self._server.serve_forever, args=[SHUTDOWN_POLL_SECONDS]).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._server.shutdown()

    def reset_bank(self) -> SftiBank:
        self.bank = SftiBank()
        return self.bank

    def _create_app(self) -> Flask:
        app = Flask(__name__)
        app.register_blueprint(oauth.blueprint)
        app.register_blueprint(api.blueprint)
        app.before_request(self._start_exchange)
        app.after_request(finish_exchange)
        return app

    def _start_exchange(self) -> Response | None:
        # Parsing a form consumes the body unless it is cached first.
        request.get_data()
        g.bank = self.bank
        faults = self.bank.faults[str(request.endpoint)]
        g.fault = faults.popleft() if faults else None
        # A response from this hook skips the view. `finish_exchange` replaces it.
        return Response() if g.fault and not g.fault.is_processed else None

    def _write_client_files(self, directory: Path, authority: trustme.CA) -> None:
        certificate = authority.issue_cert("couvert.example")
        certificate.cert_chain_pems[0].write_to_path(directory / "bank-client.crt")
        certificate.private_key_pem.write_to_path(directory / "bank-client.key")
        authority.cert_pem.write_to_path(directory / "bank-authority.crt")
        self.banks_file.write_text(f"""\
[[banks]]
id = "{BANK_ID}"
name = "Bank Rigiblick"
e_banking_url = "{ISSUER}/e-banking"
api_url = "{self.url}{api.blueprint.url_prefix}"
client_id = "{CLIENT_ID}"
target_id = "{TARGET_ID}"
initiating_party_id = "couvert"
authorization_url = "{ISSUER}/authorize"
pushed_authorization_url = "{self.url}/oauth/par"
token_url = "{self.url}/oauth/token"
revocation_url = "{self.url}/oauth/revoke"
issuer = "{ISSUER}"
scopes = {SCOPES}
client_certificate_file = "{directory}/bank-client.crt"
client_key_file = "{directory}/bank-client.key"
ca_file = "{directory}/bank-authority.crt"
""")


def finish_exchange(response: Response) -> Response:
    if fault := g.fault:
        fault.before_response()
        if fault.status is None:
            request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
            return response
        response = build_fault_response(fault, fault.status)
    response.headers["X-Correlation-ID"] = request.headers.get("X-Correlation-ID", "")
    exchange = Exchange(
        method=request.method,
        path=request.path,
        query=request.args.to_dict(),
        request_headers=dict(request.headers),
        request_body=request.get_data(),
        status=response.status_code,
        response_headers=dict(response.headers),
        response_body=response.get_data(),
    )
    g.bank.exchanges.append(exchange)
    return response


def build_fault_response(fault: Fault, status: int) -> Response:
    if fault.body is None:
        return api.build_problem(status, "The request failed")
    response = jsonify(fault.body)
    response.status_code = status
    return response
