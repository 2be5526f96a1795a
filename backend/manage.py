#!/usr/bin/env python
import os
import sys

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    # read_ticket uses no database, broker or mail server, so it runs without their addresses.
    is_standalone = sys.argv[1:2] == ["read_ticket"]
    settings_module = "config.base_settings" if is_standalone else "config.settings"
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", settings_module)
    execute_from_command_line(sys.argv)
