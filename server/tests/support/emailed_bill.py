from dev.deployment.client import build_message, register_user, send_message
from dev.deployment.processes import wait_until
from dev.letters.rendering import render_sample_bill


def pay_emailed_bill(stack):
    """Register, receive a bill by SMTP, link a bank and pay. Return the paid invoice."""
    user = register_user(stack)
    postbox_email = user.get_account()["postboxEmail"]
    send_message(stack, build_message(postbox_email, "Stromrechnung", render_sample_bill()))
    [open_invoice] = wait_until(lambda: list(user.list_items("/invoices", status="open")))

    user.pay_invoice(open_invoice, user.link_bank())

    [paid_invoice] = wait_until(lambda: list(user.list_items("/invoices", status="paid")))
    return paid_invoice
