def test_stored_sender_is_not_presented_as_the_from_address(release):
    path = f"/documents/{release.documents['forwarded_mail']}"

    mail = release.create_client().get(path).json["mail"]

    assert (mail["fromAddress"], mail["isFromVerified"]) == (None, False)
    assert mail["statedSenderAddress"] == "service@firnova.example"
