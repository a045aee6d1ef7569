from redis import Redis


def test_redis_key_does_not_show_the_client_address(client, settings):
    body = {"email": "anna@example.ch", "password": "wrong password"}

    client.post("/auth/sign-in", json=body, environ_base={"REMOTE_ADDR": "192.0.2.7"})

    with Redis.from_url(settings.redis_url) as redis:
        [key] = redis.keys(f"{settings.redis_key_prefix}:limits*/auth/*")
    assert b"192.0.2.7" not in key
