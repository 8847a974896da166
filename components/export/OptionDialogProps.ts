import type { ExportLogic } from '@/hooks/export/useExportLogic';

export interface OptionDialogProps {
  logic: ExportLogic;
  onClose: () => void;
}
