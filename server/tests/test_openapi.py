"""Schemathesis sends valid and invalid requests, generated from the OpenAPI document."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.support.device import get_error, register_device
from windfirm.app import create_unconfigured_app

DOCUMENT = create_unconfigured_app().openapi()
PUBLIC_PATHS = {
    "/auth/register",
    "/auth/login",
    "/auth/password-reset/request",
    "/auth/password-reset/confirm",
    "/health",
    "/taxa",
}
PRIVATE_ROUTES = [
    (method, path)
    for path, operations in DOCUMENT["paths"].items()
    if path not in PUBLIC_PATHS
    for method in operations
]

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_dict(DOCUMENT, config=config)


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_a_private_route_needs_a_token(client, method, path):
    assert get_error(client.request(method, path)) == (401, "sessionEnded")


@schema.parametrize()
@settings(max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_a_generated_request_gets_a_documented_reply_and_no_server_error(case, client):
    request = case.as_transport_kwargs(base_url=str(client.base_url))
    response = register_device(client).request(
        request["method"],
        request["url"],
        params=request["params"],
        json=request.get("json"),
        content=request.get("data"),
    )
    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
