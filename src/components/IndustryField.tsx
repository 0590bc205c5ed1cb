import {getIndustryKey, MAX_NAME_LENGTH} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {industryStrings} from '../constants/strings/industries';
import {spacing} from '../constants/theme';
import {useIndustries} from '../hooks/playbooks/useIndustries';
import {Icon} from './Icon';
import {Row} from './Row';
import {ScrollBody} from './ScrollBody';
import {SelectField} from './SelectField';
import {Sheet} from './Sheet';
import {TextField} from './TextField';

interface IndustryFieldProps {
  value: string | null;
  onChange(industry: string | null): void;
}

/** Picks one of the industries in use or suggested, or takes a new one as typed. */
export function IndustryField({
  value,
  hint,
  onChange,
}: IndustryFieldProps & {hint?: string}): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectIndustry(industry: string | null): void {
    setIsSheetVisible(false);
    onChange(industry);
  }

  return (
    <>
      <SelectField
        label={industryStrings.label}
        hint={hint}
        value={value ?? ''}
        placeholder={industryStrings.placeholder}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={industryStrings.label}
        isScrollable={false}
        onClose={() => setIsSheetVisible(false)}>
        <IndustryPicker value={value} onChange={selectIndustry} />
      </Sheet>
    </>
  );
}

function IndustryPicker({value, onChange}: IndustryFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  const typedKey = getIndustryKey(typedText);
  const selectedKey = getIndustryKey(value ?? '');
  const industries = useIndustries().filter(industry =>
    getIndustryKey(industry).includes(typedKey),
  );
  const knownIndustry = industries.find(industry => getIndustryKey(industry) === typedKey);
  const typedIndustry = knownIndustry ?? typedText.trim();

  return (
    <>
      <View style={styles.input}>
        <TextField
          label={industryStrings.search}
          isLabelHidden
          placeholder={industryStrings.search}
          value={typedText}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="sentences"
          autoComplete="off"
          enterKeyHint="done"
          onChangeText={setTypedText}
          onSubmitEditing={() => onChange(typedIndustry || value)}
        />
      </View>
      <ScrollBody isPadded={false}>
        {typedKey !== '' && !knownIndustry && (
          <Row
            title={industryStrings.formatUseTyped(typedIndustry)}
            titleColor="primary"
            trailing={<Icon name="plus" />}
            onPress={() => onChange(typedIndustry)}
          />
        )}
        {(typedKey === '' ? ['', ...industries] : industries).map(industry => {
          const isSelected = getIndustryKey(industry) === selectedKey;
          return (
            <Row
              key={industry}
              role="radio"
              title={industry || industryStrings.none}
              isChecked={isSelected}
              trailing={isSelected && <Icon name="check" />}
              onPress={() => onChange(industry || null)}
            />
          );
        })}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  input: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
