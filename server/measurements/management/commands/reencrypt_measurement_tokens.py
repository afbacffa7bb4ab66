from django.core.management.base import BaseCommand

from measurements.services.tokens import reencrypt_tokens


class Command(BaseCommand):
    help = "Encrypts all stored measurement tokens with the first of MEASUREMENT_ENCRYPTION_KEYS."

    def handle(self, *args: object, **options: object) -> None:
        self.stdout.write(f"Connections re-encrypted: {reencrypt_tokens()}")
