from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connections


def run_concurrently(functions):
    """Start all `functions` at the same moment, each in its own thread, and return the results."""
    functions = list(functions)
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connections.close_all()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
