import type { FC } from 'react';
import { View } from 'react-native';

import Chip from '@Components/basics/Chip';
import { LAYOUT } from '@Components/basics/layoutStyles';
import DateField from '@Components/forms/DateField';
import Field from '@Components/forms/Field';
import { EXPORT } from '@Constants/strings/transfer';
import { useToday } from '@Hooks/useToday';
import { type ExportRange, presetRange, type RangePreset } from '@Rules/spreadsheet/exportRange';
import { sameJson } from '@Utils/json';

interface RangeFieldsProps {
  range: ExportRange;
  error?: string;
  onChange(range: ExportRange): void;
}

const RangeFields: FC<RangeFieldsProps> = ({ range, error, onChange }) => {
  const today = useToday();
  return (
    <>
      <Field label={EXPORT.range}>
        <View role="radiogroup" aria-label={EXPORT.range} style={LAYOUT.wrap}>
          {Object.entries(EXPORT.presets).map(([preset, label]) => {
            const offered = presetRange(preset as RangePreset, today);
            return (
              <Chip
                key={preset}
                label={label}
                chosen={sameJson(offered, range)}
                onPress={() => onChange(offered)}
              />
            );
          })}
        </View>
      </Field>
      <DateField
        label={EXPORT.from}
        placeholder={EXPORT.firstTask}
        value={range.first ?? null}
        onChange={(first) => onChange({ ...range, first })}
      />
      <DateField
        label={EXPORT.to}
        placeholder={EXPORT.lastTask}
        value={range.last ?? null}
        error={error}
        onChange={(last) => onChange({ ...range, last })}
      />
    </>
  );
};

export default RangeFields;
