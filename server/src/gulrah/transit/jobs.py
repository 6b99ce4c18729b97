from gulrah.jobs import Job
from gulrah.transit.watches import emit_arrival_updates

JOBS = [Job(emit_arrival_updates, interval_s=15, is_exclusive=False)]
