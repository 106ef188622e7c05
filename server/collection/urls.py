from django.urls import path

from collection.views import ManifestView

urlpatterns = [path("manifest", ManifestView.as_view())]
