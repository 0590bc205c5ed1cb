import {STARTER_PLAYBOOKS, type StarterPlaybook} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {Button, type IconName, Row, Screen, SectionTitle, Sheet, TopBar} from '../../components';
import {loadPlaybookStrings, playbookStrings} from '../../constants/strings/playbooks';
import {useLoadStarter} from '../../hooks/playbooks/usePlaybookLoading';
import type {StackScreenProps} from '../../navigation/types';
import {ItemPreview} from './ItemPreview';

const ICONS_BY_INDUSTRY = new Map<string | null, IconName>([
  [null, 'handshake-outline'],
  ['Software', 'laptop'],
  ['Healthcare', 'stethoscope'],
  ['Financial services', 'bank-outline'],
  ['Manufacturing', 'factory'],
  ['Logistics', 'truck-outline'],
]);

export function LoadPlaybookScreen({navigation}: StackScreenProps<'LoadPlaybook'>): ReactElement {
  const [selectedStarter, setSelectedStarter] = useState<StarterPlaybook | null>(null);
  const loadMutation = useLoadStarter();

  function addStarter(starter: StarterPlaybook): void {
    loadMutation.mutate(starter, {
      onSuccess(playbook) {
        setSelectedStarter(null);
        navigation.replace('PlaybookDetail', {playbookId: playbook.id});
      },
    });
  }

  return (
    <Screen isPadded={false} topBar={<TopBar title={playbookStrings.load} />}>
      <SectionTitle icon="star-outline" title={loadPlaybookStrings.starterSection} />
      {STARTER_PLAYBOOKS.map(starter => (
        <Row
          key={starter.name}
          icon={ICONS_BY_INDUSTRY.get(starter.industry)}
          title={starter.name}
          subtitle={starter.description}
          numberOfLines={0}
          hasChevron
          onPress={() => setSelectedStarter(starter)}
        />
      ))}
      <SectionTitle icon="tray-arrow-down" title={loadPlaybookStrings.ownSection} />
      <Row
        icon="file-delimited-outline"
        title={loadPlaybookStrings.importFile}
        subtitle={loadPlaybookStrings.importFileDescription}
        numberOfLines={0}
        hasChevron
        onPress={() => navigation.navigate('PlaybookImport')}
      />
      {selectedStarter && (
        <Sheet
          isVisible
          title={selectedStarter.name}
          subtitle={loadPlaybookStrings.starterHint}
          footer={
            <Button
              icon="plus"
              label={loadPlaybookStrings.addStarter}
              isBusy={loadMutation.isPending}
              onPress={() => addStarter(selectedStarter)}
            />
          }
          onClose={() => setSelectedStarter(null)}>
          {selectedStarter.items.map(item => (
            <ItemPreview key={item.title} item={item} />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
