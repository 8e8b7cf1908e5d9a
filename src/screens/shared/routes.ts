import { router, type Href } from 'expo-router';

import type { TimelineEvent } from '@/domain/timeline/event';

const FORM_PATHS: Record<TimelineEvent['kind'], string> = {
  ride: '/ride',
  charge: '/charge',
  job: '/job',
  opening: '/reading',
  update: '/reading',
  correction: '/reading',
};

/** `navigate` and not `push`, so that a double tap opens one screen. */
export function openScreen(pathname: string, params?: Record<string, string>): void {
  router.navigate({ pathname, params });
}

export function getEntryHref(kind: TimelineEvent['kind'], { id, vehicleId }: { id: string; vehicleId: string }): Href {
  return { pathname: FORM_PATHS[kind], params: { id, vehicleId } };
}

export function openEntry(kind: TimelineEvent['kind'], entry: { id: string; vehicleId: string }): void {
  router.navigate(getEntryHref(kind, entry));
}

export function returnToGarage(): void {
  router.dismissTo('/');
}
