import { useState } from 'react';

import { createBillLine, isBlankLine, type BillForm, type BillLine } from '@/domain/bill';
import type { LocalDate } from '@/domain/date-time';
import type { RecordTextName } from '@/features/record-editor/record-text-input';
import { useServices } from '@/services/services-context';

/** The one line that is shown as a form. */
export type OpenLine = {
  lineId: string;
  /** The field that receives the focus on opening. */
  focusedName: RecordTextName | null;
  isRoomAsked: boolean;
  /** False for a new line, whose errors appear as its fields are left. */
  showsAllErrors: boolean;
};

export type BillFormState = {
  form: BillForm;
  openLine: OpenLine | null;
  /** Changes with every opening, also of the line that is already open. */
  openingCount: number;
  setBilledOn(billedOn: LocalDate | null): void;
  addLine(fields: Partial<BillLine>, options: Pick<OpenLine, 'focusedName' | 'isRoomAsked'>): void;
  editLine(lineId: string, focusedName?: RecordTextName): void;
  updateLine(lineId: string, changes: Partial<BillLine>): void;
  removeLine(lineId: string): void;
};

export function useBillForm(initialForm: BillForm, onChange: (form: BillForm) => void): BillFormState {
  const { system } = useServices();
  const [form, setForm] = useState(initialForm);
  const [openLine, setOpenLine] = useState<OpenLine | null>(null);
  const [openingCount, setOpeningCount] = useState(0);

  function updateForm(changes: Partial<BillForm>): void {
    const nextForm = { ...form, ...changes };
    setForm(nextForm);
    onChange(nextForm);
  }

  function showLine(line: OpenLine): void {
    setOpenLine(line);
    setOpeningCount(openingCount + 1);
  }

  return {
    form,
    openLine,
    openingCount,
    setBilledOn: (billedOn) => updateForm({ billedOn }),
    addLine(fields, options) {
      const line = createBillLine(system.createId(), fields);
      updateForm({ lines: [...form.lines.filter((other) => !isBlankLine(other)), line] });
      showLine({ lineId: line.id, showsAllErrors: false, ...options });
    },
    editLine: (lineId, focusedName) =>
      showLine({ lineId, focusedName: focusedName ?? null, isRoomAsked: false, showsAllErrors: true }),
    updateLine: (lineId, changes) =>
      updateForm({ lines: form.lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line)) }),
    removeLine: (lineId) => updateForm({ lines: form.lines.filter((line) => line.id !== lineId) }),
  };
}
