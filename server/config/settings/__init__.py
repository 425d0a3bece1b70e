"""Production settings, read from the environment. docs/deployment.md lists the variables."""

from config.settings.api import *
from config.settings.application import *
from config.settings.databases import *
from config.settings.limits import *
from config.settings.messaging import *
from config.settings.security import *
from config.settings.share_links import *
from config.settings.storage import *
from config.settings.tasks import *
