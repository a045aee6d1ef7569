"""One parser module per format family."""
