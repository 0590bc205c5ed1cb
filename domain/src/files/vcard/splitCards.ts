// Files joined end to end can lack the line break between two cards.
const JOINED_CARDS_PATTERN = /^END:VCARD(?=BEGIN:VCARD)/gim;

// Version 2.1 embeds an assistant's whole card as the value of AGENT.
const AGENT_CARD_PATTERN = /^AGENT:\n?BEGIN:VCARD\n(?:(?!BEGIN:VCARD).*\n)*?END:VCARD\n/gim;

// A card that has lost its BEGIN line would otherwise be dropped without a reason.
const MISSING_START_PATTERN = /(?:^|\nEND:VCARD\s*\n)(?=VERSION:)/gi;

const CARD_START_PATTERN = /^BEGIN:VCARD[ \t]*$/im;

/** Returns the text that follows each BEGIN:VCARD line. `text` must have LF line ends. */
export function splitCards(text: string): string[] {
  return text
    .trimStart()
    .replace(JOINED_CARDS_PATTERN, '$&\n')
    .replace(MISSING_START_PATTERN, '$&BEGIN:VCARD\n')
    .replace(AGENT_CARD_PATTERN, '')
    .split(CARD_START_PATTERN)
    .slice(1);
}
