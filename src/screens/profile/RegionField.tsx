import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {EmptyState, Icon, Row, SearchStrip, SelectField, Sheet} from '../../components';
import {profileStrings} from '../../constants/strings/profile';
import {getRegionName, searchRegions} from '../../utils/regions';

interface RegionFieldProps {
  value: string;
  onChange(regionCode: string): void;
}

function RegionList({value, onChange}: RegionFieldProps): ReactElement {
  const [query, setQuery] = useState('');
  const regions = searchRegions(query);
  return (
    <>
      <SearchStrip
        value={query}
        placeholder={profileStrings.searchRegions}
        onChangeText={setQuery}
      />
      <FlashList
        key={query}
        data={[
          ...regions.filter(region => region.code === value),
          ...regions.filter(region => region.code !== value),
        ]}
        keyExtractor={region => region.code}
        keyboardShouldPersistTaps="handled"
        renderItem={({item: region}) => (
          <Row
            role="radio"
            title={region.name}
            subtitle={region.diallingCode}
            isChecked={region.code === value}
            trailing={region.code === value && <Icon name="check" />}
            onPress={() => onChange(region.code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title={profileStrings.noRegionTitle}
            message={profileStrings.noRegionMessage}
          />
        }
      />
    </>
  );
}

export function RegionField({value, onChange}: RegionFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectRegion(regionCode: string): void {
    setIsSheetVisible(false);
    onChange(regionCode);
  }

  return (
    <>
      <SelectField
        label={profileStrings.region}
        value={getRegionName(value)}
        helperText={profileStrings.regionHelp}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={profileStrings.region}
        isScrollable={false}
        onClose={() => setIsSheetVisible(false)}>
        <RegionList value={value} onChange={selectRegion} />
      </Sheet>
    </>
  );
}
