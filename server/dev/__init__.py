"""Development tooling: fake gateways, seed data and the dev console. Never deployed."""
