"""The JSON API: a route parses, calls a service and serialises."""
