import type { Page } from '@playwright/test';

import type { TouchDriver } from '../support/touchDriver';

/** An entry of manifest.json. */
export interface Sample<Expected = unknown> {
  /** The absolute path of the entry's `file`. */
  path: string;
  expected: Expected;
}

/** Imports the sample in an app that is open on Welcome, exports it, and asserts on the result. */
export type SampleCheck<Expected = never> = (
  sample: Sample<Expected>,
  app: { page: Page; touch: TouchDriver },
) => Promise<void>;
