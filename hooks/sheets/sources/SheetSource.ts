import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { Feature } from '@/core/tiers/tiers';
import type { App } from '@/hooks/app/useApp';
import type { Sheet } from '@/types/document';
import type { RootStackParams } from '@/types/navigation';

export interface SheetSourceContext {
  readonly app: App;
  readonly navigation: StackNavigationProp<RootStackParams>;
  readonly projectId: string;
  /** Aborted when the user cancels or leaves. */
  readonly signal: AbortSignal;
  /** Shows the progress dialog until `start` settles. `fraction` is in 0..1, or null if unknown. */
  showProgress(title: string, fraction: number | null): void;
}

/** One way to start a sheet. */
export interface SheetSource {
  readonly label: string;
  readonly description: string;
  readonly icon: keyof typeof MaterialCommunityIcons.glyphMap;
  /** Omitted for a free source. */
  readonly feature?: Feature;
  /**
   * Resolves to the sheets to add: none when the user cancelled, or when the source opened its own
   * screen, which then calls `useAddSheets`. A rejection is shown to the user.
   */
  start(context: SheetSourceContext): Promise<readonly Sheet[]>;
}
