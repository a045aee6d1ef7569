"""Mail and letter senders that record their arguments."""


class RecordingMailSender:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)


class RecordingLetterSender:
    def __init__(self):
        self.letters = []

    def send_letter(self, letter):
        self.letters.append(letter)


def get_mail_body(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()
