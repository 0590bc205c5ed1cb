import {interactionStrings} from '../../constants/strings/contacts';
import {requestConfirmation} from '../../store/confirmations';

export function confirmBouncedAddress(address: string): Promise<boolean> {
  return requestConfirmation({
    title: interactionStrings.bouncedTitle,
    message: interactionStrings.formatBouncedMessage(address),
    confirmLabel: interactionStrings.bouncedConfirmLabel,
  });
}
