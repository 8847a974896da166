import type { ModelSource } from './models';
import type { TemplateKind } from './templates';

/** What follows a correct e-mailed code. */
export type CodePurpose = 'signIn' | 'confirmEmail' | 'setPassword';

export type RootStackParams = {
  Welcome: undefined;
  Projects: undefined;
  Folder: { folderId: string };
  RecentlyDeleted: undefined;
  Project: { projectId: string };
  NewSheet: { projectId: string };
  /** With `template`, the sheet gets that background. */
  BlankSheet: { projectId: string; template?: TemplateKind };
  Templates: { projectId: string };
  MapPicker: { projectId: string };
  ModelView: { projectId: string; source: ModelSource };
  PerspectiveFinder: { projectId: string };
  SketchWalk: { projectId: string; sheetId: string };
  /** Without `projectId`, as after "Open in", the screen asks for the project. */
  PdfManager: { file: { uri: string; name: string; byteCount: number | null }; projectId?: string };
  Canvas: { projectId: string; sheetId: string };
  /** `sheetId` preselects one sheet; without it the whole set is selected. */
  Export: { projectId: string; sheetId?: string };
  Playback: { projectId: string; sheetId: string; recordingId: string };
  /** `reason` is a key of FEATURES, or "projectLimit". */
  Upgrade: { reason?: string };
  Settings: undefined;
  /** With `purpose`, a signed-in user goes straight to an e-mailed code. */
  SignIn: { purpose: CodePurpose } | undefined;
  DeleteAccount: undefined;
};
