def list_warning_kinds(response):
    return [warning["kind"] for warning in response.json["warnings"]]
