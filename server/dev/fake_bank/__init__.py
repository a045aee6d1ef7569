"""A `BankGateway` for development and tests, with the consent page of its invented banks."""
