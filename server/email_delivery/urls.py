from django.urls import path

from email_delivery.views import SendStatusView, SendView

urlpatterns = [
    path("send", SendView.as_view()),
    path("send/<uuid:id>", SendStatusView.as_view()),
]
