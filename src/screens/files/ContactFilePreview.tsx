import {
  type ContactFile,
  countTruncatedNumbers,
  partitionRows,
  readContactFile,
  setFirstRowAsHeader,
  takeRows,
} from '@pitchfolio/domain';
import {type ReactElement, useMemo} from 'react';
import {Banner, Button, Screen, SectionTitle, SwitchRow, TopBar} from '../../components';
import {contactFileStrings} from '../../constants/strings/files';
import type {FilePicker} from '../../hooks/files/useFilePicker';
import {useRegionCode} from '../../hooks/useProfile';
import {ColumnList} from './ColumnList';
import {DraftCard} from './DraftCard';
import {FileStrip} from './FileStrip';
import {SkippedRows} from './SkippedRows';
import {UnusedColumnsBanner} from './UnusedColumnsBanner';

const PARSED_ROW_COUNT = 50;
const CARD_COUNTS = {csv: 2, vcard: 5};

interface ContactFilePreviewProps {
  file: ContactFile;
  picker: FilePicker<ContactFile>;
  onImport(): void;
}

export function ContactFilePreview({
  file,
  picker,
  onImport,
}: ContactFilePreviewProps): ReactElement {
  const regionCode = useRegionCode();
  const {values: drafts, skippedRows} = useMemo(
    () => partitionRows(takeRows(readContactFile(file, regionCode), PARSED_ROW_COUNT)),
    [file, regionCode],
  );
  const hasNoContacts = drafts.length === 0 && skippedRows.length < PARSED_ROW_COUNT;

  return (
    <Screen
      topBar={<TopBar title={contactFileStrings.title} />}
      strips={<FileStrip fileName={file.name} picker={picker} />}
      footer={
        <Button label={contactFileStrings.import} isDisabled={hasNoContacts} onPress={onImport} />
      }>
      {file.format === 'csv' && !file.table.isHeaderRecognised && (
        <>
          <Banner tone="warning" message={contactFileStrings.noHeader} />
          <SwitchRow
            label={contactFileStrings.firstRowIsHeader}
            value={file.table.headerRowNumber > 0}
            onValueChange={isHeader =>
              picker.setFile({...file, ...setFirstRowAsHeader(file, isHeader)})
            }
          />
        </>
      )}
      {file.format === 'csv' && <UnusedColumnsBanner columns={file.columns} />}
      {countTruncatedNumbers(drafts) > 0 && (
        <Banner
          tone="warning"
          title={contactFileStrings.truncatedTitle}
          message={contactFileStrings.truncatedMessage}
        />
      )}
      {drafts.length === 0 ? (
        <>
          <Banner tone="warning" message={contactFileStrings.noContacts} />
          <SkippedRows format={file.format} skippedRows={skippedRows} />
        </>
      ) : (
        <SectionTitle
          icon="card-account-details-outline"
          title={contactFileStrings.previewSection}
          isPadded={false}
        />
      )}
      {drafts.slice(0, CARD_COUNTS[file.format]).map((draft, index) => (
        <DraftCard key={index} draft={draft} />
      ))}
      {file.format === 'csv' && (
        <ColumnList
          columns={file.columns}
          onChange={columns => picker.setFile({...file, columns})}
        />
      )}
    </Screen>
  );
}
