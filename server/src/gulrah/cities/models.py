from sqlalchemy.orm import Mapped, mapped_column

from gulrah.database import Base


class City(Base):
    __tablename__ = "cities"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    urdu_name: Mapped[str | None]
    timezone: Mapped[str]
    emergency_number: Mapped[str]
    authority_url: Mapped[str]
    authority_secret: Mapped[str]
    feed_url: Mapped[str]
    trip_updates_url: Mapped[str | None]
    vehicle_positions_url: Mapped[str | None]
    # The bounding box of the city's stops, set by the feed import.
    min_lat: Mapped[float | None]
    max_lat: Mapped[float | None]
    min_lng: Mapped[float | None]
    max_lng: Mapped[float | None]
