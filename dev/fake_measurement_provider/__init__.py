"""An HTTP stand-in for the measurement provider: OAuth 2, a project API and a viewer."""

from fake_measurement_provider.server import FakeMeasurementProvider

__all__ = ["FakeMeasurementProvider"]
