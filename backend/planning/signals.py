from django.dispatch import Signal

# Sent with `actor` and `assignments`, just before these are deleted.
assignments_deleting = Signal()

# Sent with `assignment` and `remainder`, its new part after an absence, once both are saved.
assignment_split = Signal()
