import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Sheet } from '../../src/components/common';
import type { DatePickerProps } from '../../src/device/device';
import { colors, radius, space, type } from '../../src/theme';

const inputStyle = {
  font: `18px ${type.body.fontFamily}`,
  padding: space.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radius.control,
};

export function DatePicker({ mode, value, onPick, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(value);
  const title = t(`common.${mode}`);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        max={mode === 'date' ? '2199-12-31' : undefined}
        value={picked}
        onChange={event => setPicked(event.target.value)}
        style={inputStyle}
      />
      <ActionButton label={t('common.done')} disabled={!picked} onPress={() => onPick(picked)} />
    </Sheet>
  );
}
