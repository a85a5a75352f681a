import type { GridLine } from '@hourwell/domain/time-report';
import { DimensionFields } from '../../../components/DimensionFields';
import { useTexts } from '../../../i18n/useTexts';
import { useProfile } from '../../../providers/SessionContext';
import { SelectField } from '../../../ui';
import { useReportWords } from '../useReportWords';
import { rowTexts } from './rowTexts';

/** The time code, where the organisation has more than one, and its dimensions. */
export function CostingFields({ value, onChange }: { value: GridLine; onChange(value: GridLine): void }) {
  const t = useTexts(rowTexts);
  const words = useReportWords();
  const timeCodes = useProfile().organisation.timeReport.timeCodes.filter(
    ({ id, active }) => active || id === value.timeCode,
  );
  return (
    <>
      {timeCodes.length > 1 && (
        <SelectField
          label={t('timeCode')}
          options={timeCodes.map(({ id }) => ({ value: id, label: words.code(id) }))}
          value={value.timeCode}
          onChange={(timeCode) => onChange({ ...value, timeCode })}
        />
      )}
      <DimensionFields
        value={value.dimensions}
        onChange={(dimensions) => onChange({ ...value, dimensions })}
      />
    </>
  );
}
