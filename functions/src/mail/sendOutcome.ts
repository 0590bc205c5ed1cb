import type {NodemailerError} from 'nodemailer';
import {classifyFailure, type DeliveryFailure, findStatusCode} from './classifyFailure';

/**
 * The result of one SMTP attempt. Only `temporaryFailure` is safe to retry automatically: after
 * `unknownOutcome` the server may have accepted the message.
 */
export type SendOutcome = 'accepted' | 'unknownOutcome' | 'invalidAddress' | DeliveryFailure;

/** `isMessageTransmitted` is true when the end of the message was written to the connection. */
export function classifySmtpError(
  error: NodemailerError,
  isMessageTransmitted: boolean,
): SendOutcome {
  if (!error.responseCode) {
    return isMessageTransmitted ? 'unknownOutcome' : 'temporaryFailure';
  }
  if (!error.permanent) {
    return 'temporaryFailure';
  }

  const response = error.response ?? '';
  const failure = classifyFailure(findStatusCode(response), response);
  switch (error.command) {
    case 'RCPT TO':
      return failure;
    case 'DATA':
      // The server has already accepted the address, so it is refusing the content.
      return failure === 'addressFailure' ? 'policyRefusal' : failure;
    default:
      return failure === 'messageTooLarge' ? failure : 'senderRefusal';
  }
}
