from django.urls import path

from core.views import HealthView, MediaView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("media/<path:path>", MediaView.as_view()),
]
