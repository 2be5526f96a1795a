"""The production configuration on private loopback ports, for system tests and the load test."""
