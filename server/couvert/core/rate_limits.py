"""The rate limiter. Its keys are stored in Redis: hash any key that holds personal data."""

from ipaddress import IPv4Address, ip_address, ip_network

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from couvert.core.config import Settings
from couvert.core.encryption import compute_keyed_hash
from couvert.core.redis_client import REDIS_TIMEOUT_OPTIONS


def get_client_key(peer_address: str) -> str:
    """Return an IPv4 `peer_address`, or the /64 network of an IPv6 one, which one host controls."""
    address = ip_address(peer_address)
    if isinstance(address, IPv4Address):
        return peer_address
    return str(address.ipv4_mapped or ip_network((address, 64), strict=False))


def hash_client_address() -> str:
    """Return the rate-limit key of the current request's IP address."""
    return compute_keyed_hash("client_address", get_client_key(get_remote_address())).hex()


limiter = Limiter(key_func=hash_client_address)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
    )
    limiter.init_app(app)
