from tests.support.mail_relay import start_relay

__all__ = ["start_relay"]
