import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/list-group';
import { SectionLabel } from '@/components/section-label';
import { isBlankLine, type BillLine } from '@/domain/bill';
import type { Room } from '@/domain/room';

import { LineForm } from './line-form';
import { LineRow } from './line-row';
import { PresetChips } from './preset-chips';
import type { BillFormState } from './use-bill-form';

type BillLinesProps = { bill: BillFormState; residenceId: string; rooms: readonly Room[] };

/** The lines as rows, with the open one as a form among them, and the items that can be added. */
export function BillLines({ bill, residenceId, rooms }: BillLinesProps): ReactElement {
  const { t } = useTranslation();
  const { openLine } = bill;
  const lines = bill.form.lines.filter((line) => line.id === openLine?.lineId || !isBlankLine(line));
  const openIndex = lines.findIndex((line) => line.id === openLine?.lineId);
  const editedLine = lines[openIndex];

  function renderRows(rowLines: readonly BillLine[]): ReactElement | null {
    if (rowLines.length === 0) return null;
    return (
      <ListGroup>
        {rowLines.map((line) => (
          <LineRow
            key={line.id}
            line={line}
            residenceId={residenceId}
            room={rooms.find(({ id }) => id === line.roomId) ?? null}
            onPress={() => bill.editLine(line.id)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      {lines.length > 0 && <SectionLabel label={t('billEntry.lines')} />}
      {renderRows(editedLine ? lines.slice(0, openIndex) : lines)}
      {editedLine && openLine && (
        <LineForm
          key={bill.openingCount}
          line={editedLine}
          openLine={openLine}
          residenceId={residenceId}
          rooms={rooms}
          onChange={(changes) => bill.updateLine(editedLine.id, changes)}
          onRemove={() => bill.removeLine(editedLine.id)}
        />
      )}
      {editedLine && renderRows(lines.slice(openIndex + 1))}
      <SectionLabel label={t(lines.length === 0 ? 'billEntry.addFirstLine' : 'billEntry.addLine')} />
      <PresetChips onAddLine={bill.addLine} />
    </>
  );
}
