"""The demo: a flooring contractor's jobs, loaded through the server's services."""
