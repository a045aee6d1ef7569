"""Uses the web app as a browser does: by its links, forms and buttons."""

from urllib.parse import urljoin

import lxml.html

from tests.factories.accounts import PASSWORD
from tests.support.mailbox import read_mail_code


class Browser:
    def __init__(self, client):
        self.client = client

    @property
    def text(self):
        return " ".join(self.page.find(".//main").text_content().split())

    @property
    def heading(self):
        return self.page.findtext(".//h1")

    def open_url(self, url, **options):
        self.response = self.client.open(url, follow_redirects=True, **options)
        self.page = lxml.html.fromstring(self.response.text, base_url=self.response.request.url)

    def get_link_url(self, label):
        return self._find_element("a", label).get("href")

    def follow_link(self, label):
        self.open_url(urljoin(self.page.base_url, self.get_link_url(label)))

    def submit_form(self, button_label, **values):
        button = self._find_element("button", button_label)
        form = next(button.iterancestors("form"))
        data = dict(form.form_values()) | values
        if button_name := button.get("name"):
            data[button_name] = ""
        self.open_url(form.action or self.page.base_url, method="POST", data=data)

    def sign_in(self, email, start_url="/web/sign-in"):
        self.open_url(start_url)
        self.submit_form("Sign in", email=email, password=PASSWORD)
        self.submit_form("Confirm", code=read_mail_code(email))

    def _find_element(self, tag, label):
        [element] = self.page.xpath(f"//{tag}[normalize-space() = $label]", label=label)
        return element
