"""A bank that serves OAuth and the SFTI Common API on loopback, with mutual TLS."""
