"""Samples of the help, terms and privacy pages that an operator publishes."""
