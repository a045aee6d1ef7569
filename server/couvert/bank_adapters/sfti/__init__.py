"""Linked bank accounts, through version 7 of the SFTI Common API."""
