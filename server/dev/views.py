from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_GET

from dev.outbox import list_messages


@require_GET
def list_outbox(request: HttpRequest) -> JsonResponse:
    messages = list_messages()
    if recipient := request.GET.get("recipient"):
        # A query string decodes the unescaped "+" of an E.164 number as a space.
        recipient = recipient.replace(" ", "+")
        messages = [message for message in messages if message["recipient"] == recipient]
    return JsonResponse(messages, safe=False)
