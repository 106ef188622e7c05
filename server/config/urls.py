from django.urls import include, path

urlpatterns = [
    path("", include("core.urls")),
    path("collection/", include("collection.urls")),
    path("", include("email_delivery.urls")),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_not_found"
handler500 = "core.errors.handle_server_error"
