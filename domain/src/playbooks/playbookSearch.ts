import type {Playbook, PlaybookItem} from '../model';
import {renderTemplate} from '../sharing/renderTemplate';
import {foldText} from '../text';

/**
 * Returns the `items` that hold every one of `searchTerms` missing from the playbook's name and
 * industry: an empty list when none is missing, and null when the playbook does not match.
 */
export function searchPlaybook(
  playbook: Playbook,
  items: PlaybookItem[],
  searchTerms: string[],
): PlaybookItem[] | null {
  const playbookText = foldText(`${playbook.name} ${playbook.industry ?? ''}`);
  const remainingTerms = searchTerms.filter(term => !playbookText.includes(term));
  if (remainingTerms.length === 0) {
    return [];
  }

  const matchingItems = items.filter(item => {
    // With its merge fields left in, nearly every item would match "first" or "name".
    const {text} = renderTemplate(`${item.title} ${item.subject ?? ''} ${item.body}`, {});
    const itemText = foldText(text);
    return remainingTerms.every(term => itemText.includes(term));
  });
  return matchingItems.length > 0 ? matchingItems : null;
}
