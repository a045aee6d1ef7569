"""The adapters behind `BankGateway` that production uses."""
