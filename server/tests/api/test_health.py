from couvert.core.redis_client import create_redis_client


def test_server_is_ready_with_all_backing_services(client):
    assert client.get("/ready").status_code == 204


def test_server_is_not_ready_without_redis(app, client, tmp_path):
    missing_socket_url = f"unix://{tmp_path}/redis.sock"
    app.extensions["redis"] = create_redis_client(missing_socket_url)

    assert client.get("/ready").status_code == 503


def test_server_is_not_ready_without_its_storage_volume(app, client, settings, tmp_path):
    missing_directory = tmp_path / "unmounted"
    app.extensions["settings"] = settings.model_copy(
        update={"storage_directory": missing_directory}
    )

    assert client.get("/ready").status_code == 503
