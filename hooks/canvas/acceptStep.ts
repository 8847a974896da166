import type { Operation } from '@/core/document/operations';
import { assertStorable } from '@/core/records/assertStorable';
import type { App } from '@/hooks/app/useApp';

/** Refuses an edit that could not be saved, so that the rest of the sheet still can be. */
export function acceptStep(step: readonly Operation[], { feedback, services }: App): boolean {
  try {
    assertStorable(step);
    return true;
  } catch (error) {
    services.crashReporter.reportError(error);
    feedback.showMessage({ text: "That change couldn't be saved, so it was taken back." });
    return false;
  }
}
