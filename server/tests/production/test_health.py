from dev.processes import find_free_port


async def test_server_is_ready_while_redis_is_down(deployment, monkeypatch):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    client = deployment.create_app_client(monkeypatch, REDIS_URL=redis_url)

    assert (await client.get("/health/ready")).status_code == 200


async def test_server_is_live_but_not_ready_without_its_database(deployment, monkeypatch):
    database_url = f"postgresql://gulrah@127.0.0.1:{find_free_port()}/gulrah"
    client = deployment.create_app_client(monkeypatch, DATABASE_URL=database_url)

    assert (await client.get("/health/live")).status_code == 200
    assert (await client.get("/health/ready")).status_code == 503
