"""Runs the server on production settings and on loopback, for tests and benchmarks."""
