from config.settings.single_process import *

PUBLIC_URL = "https://chalkline.test"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
MEASUREMENT_PROVIDER = {}
