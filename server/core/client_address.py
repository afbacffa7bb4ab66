from ipaddress import IPv6Address, IPv6Network

from rest_framework.request import Request


def get_client_address(request: Request) -> str:
    """Return the address that rate limits count against.

    uvicorn has already applied `X-Forwarded-For` if a trusted proxy sent it. An IPv6 subscriber
    controls a whole /64 network, which therefore counts as one address.
    """
    address: str = request.META.get("REMOTE_ADDR", "")
    if ":" not in address:
        return address
    return str(IPv6Address(address).ipv4_mapped or IPv6Network((address, 64), strict=False))
