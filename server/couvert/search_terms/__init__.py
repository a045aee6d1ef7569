"""Text to folded search terms and snippets. Uses neither Flask nor the database."""
