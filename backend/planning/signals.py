from django.dispatch import Signal

# Sent with `actor` and `assignments`, just before these are deleted.
assignments_deleting = Signal()
