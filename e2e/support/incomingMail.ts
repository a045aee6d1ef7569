import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { createTransport } from 'nodemailer';
import type { TestAccount } from './accounts';
import { API_URL, SMTP_PORT } from './addresses';
import { devApi } from './devApi';

const SCANNING_CENTRE_TOKEN = 'development-only-scanning-centre-token';

/** Changes to `letter`, a key of server/dev/letters/letters.toml. The default is a QR-bill. */
export interface LetterOptions {
  letter?: string;
  senderName?: string;
  subject?: string;
  paragraphs?: string[];
  amount?: string;
  currency?: 'CHF' | 'EUR';
  paymentTermDays?: number;
  hasQrCode?: boolean;
  /** Up to twelve digits, which end the IBAN. */
  accountNumber?: string;
  /** Bills with the same value have the same reference. The default is random. */
  referenceOf?: string;
}

export interface DeliveryOptions extends LetterOptions {
  source?: 'email' | 'scan' | 'upload' | 'redirect';
  daysAgo?: number;
  /** Adds a DKIM signature, which verifies the From address. */
  isSigned?: boolean;
  /** Replaces extracted text fields of the invoice, such as `iban` or `reference`. */
  details?: Record<string, string | null>;
}

/** The invoice's fields are present only for a bill. */
export interface DeliveredLetter {
  documentId: string;
  title: string;
  invoiceId: string;
  iban: string;
  reference: string;
}

export async function renderLetterPdf(
  options: LetterOptions & { password?: string } = {},
) {
  const config = { responseType: 'arraybuffer' } as const;
  return (await devApi.post<Buffer>('/letter-pdf', options, config)).data;
}

/** Ingests a letter without SMTP, and resolves when its extraction has ended. */
export async function deliverLetter(
  account: TestAccount,
  options: DeliveryOptions = {},
) {
  const path = `/accounts/${account.accountId}/letters`;
  return (await devApi.post<DeliveredLetter>(path, options)).data;
}

/** Sends a message to the server's SMTP port. */
export async function sendMail(message: {
  to: string;
  subject: string;
  from?: string;
  text?: string;
  html?: string;
  attachments?: { filename: string; content: Buffer | string }[];
}) {
  const transport = createTransport({
    host: '127.0.0.1',
    port: SMTP_PORT,
    // The development server's certificate is self-signed.
    tls: { rejectUnauthorized: false },
  });
  await transport.sendMail({ from: 'sender@mail.example', ...message });
}

export async function sendFromScanningCentre(
  redirectCode: string,
  pdf: Buffer,
  fields: { title?: string; senderName?: string } = {},
) {
  await axios.postForm(
    `${API_URL}/scanning-centre/letters`,
    axios.toFormData(
      {
        ...fields,
        redirectCode,
        letterId: randomUUID(),
        file: new File([pdf], 'letter.pdf'),
      },
      new FormData(),
    ),
    { headers: { Authorization: `Bearer ${SCANNING_CENTRE_TOKEN}` } },
  );
}
