import { useMemo, useState } from 'react';

import { createFileName } from '@/core/export/fileName';
import { getAreaSchedule, type AreaSchedule } from '@/core/fills/areaSchedule';
import { formatArea } from '@/core/units/formatArea';
import { createExportFile } from '@/formats/export/createExportFile';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';

interface AreaScheduleLogic extends AreaSchedule {
  readonly isSharing: boolean;
  formatRowArea(areaPx: number): string;
  shareCsv(): Promise<void>;
}

export function useAreaSchedule(): AreaScheduleLogic {
  const { services, feedback } = useApp();
  const sheet = useCanvasState((state) => state.sheet);
  const schedule = useMemo(() => getAreaSchedule(sheet), [sheet]);
  const [isSharing, setIsSharing] = useState(false);
  const { scaleRatio, units } = sheet;

  async function shareCsv(): Promise<void> {
    setIsSharing(true);
    try {
      const { writeScheduleCsv } = await import('@/formats/csv/writeScheduleCsv');
      const fileName = createFileName(`${sheet.name} - Area schedule`, 'csv');
      const path = await createExportFile(services.files, fileName, (append) =>
        append(writeScheduleCsv(schedule, sheet)),
      );
      await services.sharing.shareFile(path, 'text/csv');
    } catch (error) {
      feedback.showError(error, "Couldn't share the schedule.");
    }
    setIsSharing(false);
  }

  return {
    ...schedule,
    isSharing,
    shareCsv,
    formatRowArea: (areaPx) =>
      scaleRatio === null ? 'Not to scale' : formatArea(areaPx, scaleRatio, units),
  };
}
