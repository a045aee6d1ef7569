from dev.contracts.exchanges import check_exchanges

SPECIFICATION = """
openapi: 3.0.0
info: {title: Payments, version: "7"}
paths:
  /payments:
    post:
      requestBody:
        content:
          application/json:
            schema: {type: object, required: [chargeBearer]}
      responses: {default: {description: Any}}
  /accounts:
    get:
      responses: {default: {description: Any}}
"""


def test_only_the_exchange_that_the_specification_refuses_fails(tmp_path):
    (tmp_path / "paymentAPI.yaml").write_text(SPECIFICATION)

    results = [item for item in check_exchanges(tmp_path) if "submission, QRR" in item.name]

    [accounts_result, payment_result] = results
    assert accounts_result.error is None
    assert "'chargeBearer' is a required property" in payment_result.error


def test_directory_without_the_specification_fails(tmp_path):
    [result] = check_exchanges(tmp_path)

    assert result.error == "no file is named paymentAPI.yaml"
