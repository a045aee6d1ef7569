"""The production processes on loopback, for the deployment tests, fault tests and benchmarks."""
