"""Accounts, memberships, invitations, plans, permissions, redirecting and notifications."""
