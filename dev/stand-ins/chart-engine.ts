import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

export async function loadChartEngine(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
}
