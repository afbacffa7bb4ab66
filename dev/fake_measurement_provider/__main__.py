"""Runs the measurement provider stand-in until it is interrupted."""

import argparse
from contextlib import suppress

from fake_measurement_provider.server import FakeMeasurementProvider

parser = argparse.ArgumentParser(prog="fake_measurement_provider", description=__doc__)
parser.add_argument("--host", default="127.0.0.1")
parser.add_argument("--port", type=int, default=8100)
parser.add_argument("--public-url", help="origin of viewer URLs (default: the loopback URL)")
arguments = parser.parse_args()

provider = FakeMeasurementProvider(
    host=arguments.host, port=arguments.port, public_url=arguments.public_url
)
with suppress(KeyboardInterrupt):
    provider.serve_forever()
