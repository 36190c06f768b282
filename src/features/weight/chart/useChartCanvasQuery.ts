import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/useServices';

import type { ChartCanvas } from './ChartCanvas';

export type ChartCanvasComponent = typeof ChartCanvas;

/** Loads Skia and victory-native on first use, which keeps them out of the app's start. */
export function useChartCanvasQuery(): UseQueryResult<ChartCanvasComponent> {
  const { prepareCanvas } = useServices();
  return useQuery({
    queryKey: ['weightChartCanvas'],
    queryFn: () => loadChartCanvas(prepareCanvas),
  });
}

async function loadChartCanvas(prepareCanvas: () => Promise<void>): Promise<ChartCanvasComponent> {
  await prepareCanvas();
  return (await import('./ChartCanvas')).ChartCanvas;
}
