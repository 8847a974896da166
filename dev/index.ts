import '@/utils/installTextDecoder';

import { registerRootComponent } from 'expo';
import { type ComponentType, createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/services/Services';

import { loadCanvasKit } from './browser/loadCanvasKit';

async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    // Skia reads the CanvasKit global on import, so no module that imports Skia may load earlier.
    await loadCanvasKit();
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices();
  } else {
    const { createPhoneServices } = await import('./createPhoneServices');
    return createPhoneServices();
  }
}

function areSampleProjectsRequested(): boolean {
  if (process.env.EXPO_PUBLIC_SAMPLE_PROJECTS === 'true') return true;
  return Platform.OS === 'web' && window.plumbleafPreview.hasSampleProjects;
}

async function loadApp(): Promise<{ default: ComponentType }> {
  const services = await loadServices();
  if (areSampleProjectsRequested()) {
    const { addSampleProjects } = await import('./sampleProjects/addSampleProjects');
    await addSampleProjects(services);
  }
  const { createApp } = await import('@/app/createApp');
  return { default: createApp(services) };
}

const App = lazy(loadApp);

registerRootComponent(() => createElement(Suspense, null, createElement(App)));
