"""ZIP export of a search result."""
