import {getDistinctIndustries} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {OptionSheet, SelectorStrip} from '../../components';
import {industryStrings} from '../../constants/strings/industries';
import {playbookStrings} from '../../constants/strings/playbooks';
import {usePlaybooks} from '../../hooks/playbooks/usePlaybooks';

interface IndustryFilterStripProps {
  value: string | null;
  onChange(industry: string | null): void;
}

/** Offers the industries that have a playbook. */
export function IndustryFilterStrip({value, onChange}: IndustryFilterStripProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {data: playbooks = []} = usePlaybooks();
  const industries = getDistinctIndustries(playbooks.map(playbook => playbook.industry ?? ''));

  return (
    <>
      <SelectorStrip
        icon="domain"
        label={value ?? industryStrings.all}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={playbookStrings.industryFilter}
        options={[null, ...industries].map(industry => ({
          value: industry,
          label: industry ?? industryStrings.all,
        }))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
