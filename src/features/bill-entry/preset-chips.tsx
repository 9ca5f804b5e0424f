import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, OptionChip } from '@/components/option-chip';
import { BILL_PRESETS, type BillPreset } from '@/domain/bill-preset';

import type { BillFormState } from './use-bill-form';

/** One tap adds a line and puts the cursor where typing continues. */
export function PresetChips({ onAddLine }: { onAddLine: BillFormState['addLine'] }): ReactElement {
  const { t } = useTranslation();

  function addPresetLine({ name, roomPart, isWholeHome, hasAmountField }: BillPreset): void {
    onAddLine(
      { claimItemName: t(`billEntry.preset.${name}`), roomPart, hasAmountField },
      { focusedName: hasAmountField ? 'claimAmountText' : 'memo', isRoomAsked: !isWholeHome },
    );
  }

  return (
    <ChipGroup>
      {BILL_PRESETS.map((preset) => {
        const item = t(`billEntry.preset.${preset.name}`);
        return (
          <OptionChip
            key={preset.name}
            role="button"
            label={item}
            accessibilityLabel={t('billEntry.addPreset', { item })}
            onPress={() => addPresetLine(preset)}
          />
        );
      })}
      <OptionChip
        role="button"
        icon={Pencil}
        label={t('billEntry.otherItem')}
        onPress={() => onAddLine({}, { focusedName: 'claimItemName', isRoomAsked: true })}
      />
    </ChipGroup>
  );
}
