"""Development entry point: settings, stand-ins and demo data. Production never imports it."""
