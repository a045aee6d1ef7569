"""Documents with their comments, tags, history and search queries."""
