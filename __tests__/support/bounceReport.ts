interface BounceReportFields {
  /** The per-recipient fields of the delivery-status part. */
  recipientLines: string[];
  returnedMessage: string;
  returnedType?: string;
}

/** Builds a raw RFC 3464 delivery status notification. */
export function buildBounceReport(fields: BounceReportFields, boundary = 'outer'): string {
  return [
    'From: MAILER-DAEMON@mx.example',
    'Subject: Undelivered mail',
    `Content-Type: multipart/report; report-type=delivery-status; boundary="${boundary}"`,
    '',
    `--${boundary}`,
    'Content-Type: text/plain',
    '',
    'The message could not be delivered.',
    `--${boundary}`,
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns; mx.example',
    '',
    ...fields.recipientLines,
    '',
    `--${boundary}`,
    `Content-Type: ${fields.returnedType ?? 'message/rfc822'}`,
    '',
    fields.returnedMessage,
    `--${boundary}--`,
    '',
  ].join('\r\n');
}

export function buildRecipientLines(address: string, status: string, action = 'failed'): string[] {
  return [`Final-Recipient: rfc822; ${address}`, `Action: ${action}`, `Status: ${status}`];
}
