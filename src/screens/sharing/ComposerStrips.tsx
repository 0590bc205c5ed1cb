import type {PlaybookItem, PlaybookWithItems} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {Badge, OptionSheet, SectionTitle, SelectorStrip, Sheet} from '../../components';
import {ITEM_KINDS} from '../../constants/itemKinds';
import {industryStrings} from '../../constants/strings/industries';
import {playbookStrings} from '../../constants/strings/playbooks';
import {composerStrings} from '../../constants/strings/sharing';
import type {ComposerData} from '../../hooks/sharing/useComposerData';
import type {DraftControl} from '../../hooks/sharing/useShareDraft';
import {joinParts} from '../../utils/formatText';
import {ItemPicker} from './ItemPicker';

const PLAYBOOK_ICON = 'book-open-page-variant-outline';

interface ComposerStripsProps {
  data: ComposerData;
  draft: DraftControl;
  playbook: PlaybookWithItems;
  /** Without `playbookId`, the composer returns to the playbook of its item. */
  onChoosePlaybook(playbookId?: string): void;
}

/** The playbook and item selectors, with their sheets. */
export function ComposerStrips({
  data,
  draft,
  playbook,
  onChoosePlaybook,
}: ComposerStripsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'playbook' | 'item' | null>(null);
  const item = draft.message?.item;

  function selectPlaybook(playbookId: string): void {
    onChoosePlaybook(playbookId);
    setOpenSheet(item ? 'item' : null);
  }

  function closeItemSheet(): void {
    onChoosePlaybook();
    setOpenSheet(null);
  }

  function selectItem(nextItem: PlaybookItem): void {
    closeItemSheet();
    void draft.selectItem(nextItem);
  }

  return (
    <>
      <SelectorStrip
        icon={PLAYBOOK_ICON}
        label={playbook.name}
        accessibilityLabel={`${composerStrings.playbook}: ${playbook.name}`}
        onPress={() => setOpenSheet('playbook')}
      />
      {item && (
        <SelectorStrip
          icon={ITEM_KINDS[item.kind].icon}
          label={item.title}
          accessibilityLabel={`${composerStrings.item}: ${item.title}`}
          onPress={() => setOpenSheet('item')}
        />
      )}
      {!item && playbook.items.length > 0 && (
        <SectionTitle icon="send-outline" title={composerStrings.chooseItem} />
      )}

      <OptionSheet
        isVisible={openSheet === 'playbook'}
        title={composerStrings.choosePlaybook}
        options={data.playbooks.map(({id, name, industry, items, companyId}) => ({
          value: id,
          label: name,
          icon: PLAYBOOK_ICON,
          description: joinParts(
            playbookStrings.formatItemCount(items.length),
            industry ?? industryStrings.all,
          ),
          trailing: companyId && <Badge tone="warning" label={composerStrings.companyPlaybook} />,
        }))}
        value={playbook.id}
        onSelect={selectPlaybook}
        onClose={() => setOpenSheet(null)}
      />
      <Sheet
        isVisible={openSheet === 'item'}
        title={composerStrings.chooseItem}
        subtitle={playbook.name}
        isPadded={false}
        onClose={closeItemSheet}>
        <ItemPicker
          playbook={playbook}
          pastShares={data.pastShares}
          selectedItemId={item?.id}
          onSelect={selectItem}
        />
      </Sheet>
    </>
  );
}
