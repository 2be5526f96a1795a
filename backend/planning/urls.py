from django.urls import path
from rest_framework.routers import SimpleRouter

from planning.views import (
    absences,
    assignments,
    calendar_feed,
    certificates,
    crew_changes,
    gap_fills,
    out_of_service,
    plans,
    rotations,
)

router = SimpleRouter(trailing_slash=False)
router.register("assignments", assignments.AssignmentViewSet)
router.register("absences", absences.AbsenceViewSet)
router.register("certificates", certificates.CertificateViewSet)
router.register("gap-fills", gap_fills.GapFillViewSet)
router.register("out-of-service-periods", out_of_service.OutOfServicePeriodViewSet)

urlpatterns = [
    *router.urls,
    path("availability", plans.AvailabilityView.as_view()),
    path("board", plans.BoardView.as_view()),
    path("calendar-feed", calendar_feed.CalendarFeedView.as_view()),
    path("calendars/<str:token>.ics", calendar_feed.CalendarView.as_view()),
    path("crew-changes", crew_changes.CrewChangeListView.as_view()),
    path("crew-changes/location", crew_changes.CrewChangeLocationView.as_view()),
    path("crew-changes/move", crew_changes.CrewChangeMoveView.as_view()),
    path("rotations", rotations.RotationCreateView.as_view()),
    path("rotations/preview", rotations.RotationPreviewView.as_view()),
    path("schedule", assignments.ScheduleView.as_view()),
    path("users/<uuid:pk>/work-summary", plans.WorkSummaryView.as_view()),
    path("vessels/<uuid:pk>/candidates", plans.CandidatesView.as_view()),
    path("vessels/<uuid:pk>/coverage", plans.CoverageView.as_view()),
    path("vessels/<uuid:pk>/plan", plans.VesselPlanView.as_view()),
]
