"""Bank accounts, `BankGateway` and the payment state machine."""
