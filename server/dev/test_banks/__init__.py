"""Banks for tests, which speak the real formats and run outside the server's processes."""
