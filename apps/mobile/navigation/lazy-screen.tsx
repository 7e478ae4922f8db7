import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';

import { CrashBoundary } from '@/components/crash-boundary';
import { LoadingState } from '@/components/states';

import type { ScreenEntry } from './types';

const loaded = new Map<ScreenEntry['load'], ComponentType>();

/** A screen whose code is fetched when it is first opened. */
export function lazyScreen(load: ScreenEntry['load']): ComponentType {
  const known = loaded.get(load);
  if (known) return known;
  // React remembers a failed load, so a retry needs a new lazy component.
  let Content = lazy(load);
  function LazyScreen(): ReactElement {
    return (
      <CrashBoundary onRetry={() => (Content = lazy(load))}>
        {() => (
          <Suspense fallback={<LoadingState />}>
            <Content />
          </Suspense>
        )}
      </CrashBoundary>
    );
  }
  loaded.set(load, LazyScreen);
  return LazyScreen;
}
