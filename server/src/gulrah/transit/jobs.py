from gulrah.jobs import Job

JOBS: list[Job] = []
