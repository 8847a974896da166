import type { MenuAction } from '@/components/ui/ActionMenu';
import type { Feature } from '@/core/tiers/tiers';
import type { App, useAppNavigation } from '@/hooks/app/useApp';
import type { CanvasControls } from '@/hooks/canvas/CanvasControls';
import type { CanvasSession } from '@/hooks/canvas/CanvasSession';
import type { Settings } from '@/storage/settings/Settings';
import type { Sheet } from '@/types/document';

interface CanvasActionContext {
  readonly app: App;
  readonly navigation: ReturnType<typeof useAppNavigation>;
  readonly session: CanvasSession;
  readonly controls: CanvasControls;
  readonly sheet: Sheet;
  readonly settings: Settings;
}

/**
 * Describes an item of the More menu, or returns null where it does not apply. It runs when the
 * menu opens. On a tier without `feature`, the item shows a lock badge and opens Upgrade.
 */
export type CanvasAction = (
  context: CanvasActionContext,
) => (MenuAction & { readonly feature?: Feature }) | null;
