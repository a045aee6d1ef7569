"""The token pass: turns the text of a page into words and values that rules can query."""
