def set_rate_limit(settings, name, limit):
    settings.RATE_LIMITS = {
        **settings.RATE_LIMITS,
        name: settings.RATE_LIMITS[name]._replace(limit=limit),
    }
