import os

from django.core.wsgi import get_wsgi_application

from core.content_type import strip_content_type_parameters

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = strip_content_type_parameters(get_wsgi_application())
