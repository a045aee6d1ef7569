"""The HTTPS session of one gateway call: mutual TLS, the common headers and a deadline."""

import logging
import time
from importlib.metadata import version
from typing import Any
from uuid import uuid4

from authlib.integrations.requests_client import OAuth2Session
from requests import Response
from urllib3 import Timeout

from couvert.bank_adapters.sfti.config import BankConfig
from couvert.payments.errors import BankNotReachedError, BankUnavailableError
from couvert.payments.gateway import UserDevice

logger = logging.getLogger(__name__)

USER_AGENT = f"Couvert/{version('couvert')}"
SYSTEM_CALL = "AUTO"
# A request that starts later would probably take effect and lose its response.
MIN_REQUEST_SECONDS = 2


class BankSession(OAuth2Session):
    """All its requests together take at most `timeout_seconds`. None is retried or redirected."""

    def __init__(
        self, config: BankConfig, user_device: UserDevice | None, timeout_seconds: float
    ) -> None:
        # The certificate authenticates the client, so Authlib only adds `client_id`.
        super().__init__(
            config.client_id,
            token_endpoint_auth_method="none",
            revocation_endpoint_auth_method="none",
        )
        self.config = config
        self._deadline = time.monotonic() + timeout_seconds
        self.headers.update(
            {
                "User-Agent": USER_AGENT,
                "X-CorAPI-Client-ID": config.client_id,
                "X-CorAPI-Target-ID": config.target_id,
                "X-PSU-IP-Address": user_device.ip_address if user_device else SYSTEM_CALL,
                "X-PSU-User-Agent": user_device.user_agent if user_device else SYSTEM_CALL,
            }
        )

    def request(  # type: ignore[override]  # Takes Authlib's further parameters as keywords.
        self, method: str, url: str, **options: Any
    ) -> Response:
        """Return the response, whatever its status.

        Raises:
            BankNotReachedError: If too little time is left to start the request.
            BankUnavailableError: If no response arrives.
        """
        remaining_seconds = self._deadline - time.monotonic()
        if remaining_seconds < MIN_REQUEST_SECONDS:
            raise BankNotReachedError(f"Earlier requests to bank {self.config.id} took too long")
        correlation_id = self.headers["X-Correlation-ID"] = uuid4().hex
        options.update(
            allow_redirects=False,
            timeout=Timeout(total=remaining_seconds),
            cert=(str(self.config.client_certificate_file), str(self.config.client_key_file)),
            # On the session, `REQUESTS_CA_BUNDLE` would override it.
            verify=str(self.config.ca_file) if self.config.ca_file else True,
        )
        try:
            response = super().request(method, url, **options)
        # Includes every `RequestException`, and the error for a missing certificate file.
        except OSError as error:
            # The error's message quotes the URL, which can contain a bank reference.
            failure = f"{method} to bank {self.config.id} failed with {type(error).__name__}"
            logger.warning("%s", failure, extra={"correlation_id": correlation_id})
            raise BankUnavailableError(failure) from None
        if not response.ok:
            logger.warning(
                "%s to bank %s returned %d",
                method,
                self.config.id,
                response.status_code,
                extra={"correlation_id": correlation_id},
            )
        return response
