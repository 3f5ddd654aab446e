import type { Paper } from '@health/domain/doctor/reportForm';

export const paperSizesPt: Record<Paper, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const PAGE_MARGIN_PT = 40;
