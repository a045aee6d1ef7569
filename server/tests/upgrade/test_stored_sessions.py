def test_stored_session_is_listed_without_a_name(release):
    sessions = release.create_client("lena").get("/me/sessions").json["items"]

    assert (sessions[0]["isCurrent"], sessions[0]["deviceName"]) == (True, None)
