import type { Dimensions } from '@hourwell/domain/organisation';
import { useState } from 'react';
import { useTexts } from '../i18n/useTexts';
import { useProfile } from '../providers/SessionContext';
import { PickerField } from '../ui';
import { DimensionSheet } from './DimensionSheet';
import { dimensionTexts } from './dimensionTexts';

interface DimensionFieldsProps {
  value: Dimensions;
  onChange(value: Dimensions): void;
  disabled?: boolean;
}

/** One optional field for each of the organisation's dimension kinds. */
export function DimensionFields({ value, onChange, disabled }: DimensionFieldsProps) {
  const t = useTexts(dimensionTexts);
  const [names, setNames] = useState<Record<string, string>>({});

  return useProfile().organisation.dimensionKinds.map((kind) => {
    const { [kind.id]: code = null, ...others } = value;
    return (
      <PickerField
        key={kind.id}
        label={kind.name}
        placeholder={t('none')}
        text={code && [code, names[`${kind.id}/${code}`]].filter(Boolean).join(' · ')}
        disabled={disabled}
        onClear={() => onChange(others)}
        renderPicker={(close) => (
          <DimensionSheet
            kind={kind}
            chosen={code}
            onClose={close}
            onPick={(picked) => {
              setNames({ ...names, [`${kind.id}/${picked.code}`]: picked.name });
              onChange({ ...others, [kind.id]: picked.code });
              close();
            }}
          />
        )}
      />
    );
  });
}
