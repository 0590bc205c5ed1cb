import {isMediaRequired} from '../itemKinds';
import type {PlaybookItemDetails} from '../playbookForms';

export interface StarterPlaybook {
  name: string;
  industry: string | null;
  description: string;
  items: PlaybookItemDetails[];
}

interface StarterMessage extends Pick<PlaybookItemDetails, 'kind' | 'title' | 'subject'> {
  /** GSM-7 characters only: one curly apostrophe would double the SMS part count. */
  paragraph: string;
}

/** Builds an item whose body is a greeting, `paragraph`, the link if required, and a signature. */
export function buildStarterItem({paragraph, ...fields}: StarterMessage): PlaybookItemDetails {
  const content = isMediaRequired(fields.kind) ? `${paragraph}\n\n{{mediaUrl}}` : paragraph;
  return {
    ...fields,
    body: `Hi {{firstName|there}},\n\n${content}\n\n{{senderName}}`,
    mediaUrl: null,
  };
}
