"""Imports every model, so that `metadata` describes the whole schema."""

import gulrah.alerts.models
import gulrah.auth.models
import gulrah.check_ins.models
import gulrah.cities.models
import gulrah.contacts.models
import gulrah.notifications.models
import gulrah.rate_limits
import gulrah.ratings.models
import gulrah.sharing.models
import gulrah.transit.models
import gulrah.users.models  # noqa: F401  (imported to register its tables)
from gulrah.database import Base

metadata = Base.metadata
