"""One module per resource. Each exports a `blueprint`, which `init_api` registers."""
