import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskPhase, TaskProgress } from '@/backup/backup-task';
import { ProgressCard } from '@/components/progress-card';

/** A phase that reports no progress is drawn as half done. */
const UNKNOWN_FRACTION = 0.5;

type TaskProgressCardProps = {
  /** The task's phases, in order. Each takes an equal share of the bar. */
  phases: readonly TaskPhase[];
  progress: TaskProgress;
  onCancel(): void;
};

export function TaskProgressCard({
  phases,
  progress: { phase, fraction },
  onCancel,
}: TaskProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const totalFraction = (phases.indexOf(phase) + (fraction ?? UNKNOWN_FRACTION)) / phases.length;
  return (
    <ProgressCard
      title={t(`backup.phase.${phase}`)}
      detail={fraction === null ? undefined : `${Math.floor(totalFraction * 100)}%`}
      fraction={totalFraction}
      // The system's copy to the destination cannot be interrupted.
      onCancel={phase === 'saving' ? undefined : onCancel}
    />
  );
}
