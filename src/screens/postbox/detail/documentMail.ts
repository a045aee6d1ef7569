import type { DocumentDetail } from '../../../api/documents';

export type DocumentMail = NonNullable<DocumentDetail['mail']>;
export type MailLink = DocumentMail['links'][number];

interface BodySegment {
  text: string;
  link?: MailLink;
}

/** Returns the From address if the message states another sender, as a forward does. */
export function getForwarderAddress(mail: DocumentMail): string | null {
  return mail.fromAddress === mail.statedSenderAddress
    ? null
    : mail.fromAddress;
}

/** Splits the body at its links, whose offsets count code points. */
export function splitBody({ body, links }: DocumentMail): BodySegment[] {
  const codePoints = [...body];
  const segments: BodySegment[] = [];
  let offset = 0;
  for (const link of links) {
    segments.push(
      { text: codePoints.slice(offset, link.start).join('') },
      { text: codePoints.slice(link.start, link.end).join(''), link },
    );
    offset = link.end;
  }
  return [...segments, { text: codePoints.slice(offset).join('') }];
}
