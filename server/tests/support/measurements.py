import httpx2
from fake_measurement_provider.credentials import SINGLE_PROJECT_EMAIL

from tests.support.api import get_json


class ProviderControl:
    """Drives the fake measurement provider."""

    def __init__(self, fake_provider):
        self.fake_provider = fake_provider
        self.url = fake_provider.url

    def send_command(self, method, path, **body):
        response = httpx2.request(method, f"{self.url}/control/{path}", json=body)
        return response.raise_for_status()

    def set_mode(self, mode):
        self.send_command("PUT", "mode", mode=mode)

    def get_stats(self):
        return self.send_command("GET", "stats").json()

    def authorize_user(self, api, email=SINGLE_PROJECT_EMAIL):
        """Sign in at the provider, and return the parameters of its redirect."""
        url = get_json(api.post("/measurement/authorization"))["authorizationUrl"]
        code, state = self.fake_provider.authorize_user(url, email)
        return {"code": code, "state": state}

    def connect_user(self, api, email=SINGLE_PROJECT_EMAIL):
        return get_json(api.put("/measurement/connection", self.authorize_user(api, email)))
