"""Compares who can see a location, over HTTP and on sockets, with a model of the rules."""

import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta
from itertools import count, permutations

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from gulrah.retention import delete_expired_data
from tests.support.environment import create_environment
from tests.support.rider import build_point
from tests.support.sockets import run_socket_server

RIDER_INDEXES = range(3)
ANY_RIDER = st.sampled_from(RIDER_INDEXES)
ANY_PAIR = st.sampled_from(list(permutations(RIDER_INDEXES, 2)))


class LocationAccessMachine(RuleBasedStateMachine):
    """Every point has its own latitude, so a reading names the point that it came from."""

    def __init__(self, database_url):
        super().__init__()
        self.runner = asyncio.Runner()
        self.stack = AsyncExitStack()
        self.run = self.runner.run
        self.run(self.start_server(database_url))
        self.latitudes = (10 + index / 1000 for index in count())
        self.requests = set()  # (requester, addressee)
        self.links = set()  # Both orders of each accepted pair.
        self.blocks = set()  # (blocker, blocked)
        self.share_expiries = {}  # By (sharer, viewer).
        self.alert_recipients = {}  # By the rider with an open alert.
        self.alert_ids = {}
        self.latest_latitudes = {}  # An alert shows its latest point to a new recipient too.
        self.recipients_by_latitude = {}

    async def start_server(self, database_url):
        self.env = await self.stack.enter_async_context(create_environment(database_url))
        connect_socket = await self.stack.enter_async_context(run_socket_server(self.env.app))
        self.riders = [await self.env.create_rider() for _ in RIDER_INDEXES]
        self.sockets = [await connect_socket(rider) for rider in self.riders]

    def teardown(self):
        self.run(self.stack.aclose())
        self.runner.close()

    def has_access(self, sharer, viewer):
        expires_at = self.share_expiries.get((sharer, viewer))
        is_sharing = expires_at is not None and expires_at > self.env.clock()
        return is_sharing or viewer in self.alert_recipients.get(sharer, ())

    def remove_link(self, pair):
        for sharer, viewer in (pair, pair[::-1]):
            self.links.discard((sharer, viewer))
            self.share_expiries.pop((sharer, viewer), None)
            self.alert_recipients.get(sharer, set()).discard(viewer)

    def act_on_contact(self, pair, method, action=""):
        """Send the request if the first rider lists the second, and return whether it succeeded."""
        rider, other = (self.riders[index] for index in pair)
        contact = self.run(rider.find_contact(other))
        if contact is None:
            return False
        return self.run(rider.request(method, f"/contacts/{contact['id']}{action}")).is_success

    def create_point(self, sharer):
        latitude = self.latest_latitudes[sharer] = next(self.latitudes)
        viewers = {viewer for viewer in RIDER_INDEXES if self.has_access(sharer, viewer)}
        self.recipients_by_latitude[latitude] = (sharer, viewers)
        return build_point(lat=latitude)

    @initialize(pairs=st.sets(ANY_PAIR, min_size=1))
    def link_riders(self, pairs):
        for pair in sorted(pairs):
            self.request_contact(pair)
            self.accept_request(pair[::-1])

    @rule(pair=ANY_PAIR)
    def request_contact(self, pair):
        rider, other = (self.riders[index] for index in pair)
        self.run(rider.post("/contacts", json={"phone": other.phone}))
        if pair not in self.blocks and pair not in self.links:
            self.requests.add(pair)
            self.record_acceptance(pair)

    @rule(pair=ANY_PAIR)
    def accept_request(self, pair):
        self.act_on_contact(pair, "POST", "/accept")
        self.record_acceptance(pair)

    def record_acceptance(self, pair):
        if pair[::-1] in self.requests and pair not in self.blocks:
            self.requests -= {pair, pair[::-1]}
            self.links |= {pair, pair[::-1]}
            for rider, contact in (pair, pair[::-1]):
                if rider in self.alert_recipients:
                    self.alert_recipients[rider].add(contact)
                    self.recipients_by_latitude[self.latest_latitudes[rider]][1].add(contact)

    @rule(pair=ANY_PAIR)
    def remove_contact(self, pair):
        if self.act_on_contact(pair, "DELETE"):
            self.requests -= {pair, pair[::-1]}
            self.remove_link(pair)

    @rule(pair=ANY_PAIR)
    def block_contact(self, pair):
        if self.act_on_contact(pair, "POST", "/block"):
            self.requests -= {pair, pair[::-1]}
            self.blocks.add(pair)
            self.remove_link(pair)

    @rule(pair=ANY_PAIR, duration_s=st.sampled_from([3600, 14400]))
    def start_share(self, pair, duration_s):
        rider, viewer = (self.riders[index] for index in pair)
        self.run(rider.put(f"/shares/{viewer.id}", json={"expiresInS": duration_s}))
        if pair in self.links:
            self.share_expiries[pair] = self.env.clock() + timedelta(seconds=duration_s)
        self.send_point(pair[0])

    @rule(pair=ANY_PAIR)
    def stop_share(self, pair):
        rider, viewer = (self.riders[index] for index in pair)
        self.run(rider.delete(f"/shares/{viewer.id}"))
        self.share_expiries.pop(pair, None)

    @rule(should_run_job=st.booleans())
    def advance_one_hour(self, should_run_job):
        self.env.clock.advance(hours=1)
        if should_run_job:
            self.run(delete_expired_data(self.env.context))

    @rule(index=ANY_RIDER)
    def send_point(self, index):
        point = self.create_point(index)
        self.run(self.riders[index].send_point(**point))
        _sharer, expected_viewers = self.recipients_by_latitude[point["lat"]]
        for viewer, socket in enumerate(self.sockets):
            events = self.run(socket.list_events("point:update"))
            is_received = any(event["point"]["lat"] == point["lat"] for event in events)
            assert is_received == (viewer in expected_viewers)

    @rule(index=ANY_RIDER)
    def raise_alert(self, index):
        if index not in self.alert_ids:
            self.alert_recipients[index] = {other for own, other in self.links if own == index}
            alert = self.run(self.riders[index].raise_alert(location=self.create_point(index)))
            self.alert_ids[index] = alert["id"]

    @rule(index=ANY_RIDER)
    def resolve_alert(self, index):
        if index in self.alert_ids:
            self.run(self.riders[index].resolve_alert(self.alert_ids.pop(index)))
            del self.alert_recipients[index]

    @invariant()
    def check_readable_locations(self):
        self.env.clock.advance(seconds=1)
        for viewer, rider in enumerate(self.riders):
            shares = self.run(rider.get_json("/shares/incoming"))
            alerts = self.run(rider.list_incoming_alerts())
            points = [share["point"] for share in shares] + [alert["location"] for alert in alerts]
            for point in filter(None, points):
                sharer, recipients = self.recipients_by_latitude[point["lat"]]
                assert viewer in recipients
                assert self.has_access(sharer, viewer)

    @invariant()
    def check_alert_events(self):
        for viewer, socket in enumerate(self.sockets):
            for alert in self.run(socket.list_events("alert:new")):
                _sharer, recipients = self.recipients_by_latitude[alert["location"]["lat"]]
                assert viewer in recipients


def test_no_sequence_reveals_a_location_to_someone_without_access(database_url):
    run_state_machine_as_test(
        lambda: LocationAccessMachine(database_url),
        settings=settings(
            max_examples=15,
            stateful_step_count=25,
            derandomize=True,
            deadline=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
