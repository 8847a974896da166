import type { SheetPoint } from '@/types/geometry';

import type { Tool, ToolContext, ToolPreview } from './Tool';

/** Holds the mounted tools, and gives the latest one complete gestures only. */
export class ToolHost {
  private tools: Tool[] = [];
  private gestureTool: Tool | null = null;

  constructor(private readonly getContext: () => ToolContext) {}

  get tool(): Tool | null {
    return this.tools.at(-1) ?? null;
  }

  mount(tool: Tool): void {
    this.cancel();
    this.tools.push(tool);
  }

  unmount(tool: Tool): void {
    this.cancel();
    this.tools = this.tools.filter((candidate) => candidate !== tool);
  }

  pointerDown(point: SheetPoint): void {
    this.cancel();
    this.gestureTool = this.tool;
    this.gestureTool?.pointerDown(point, this.getContext());
  }

  pointerMove(point: SheetPoint): void {
    this.gestureTool?.pointerMove(point, this.getContext());
  }

  pointerUp(point: SheetPoint): void {
    const tool = this.gestureTool;
    this.gestureTool = null;
    tool?.pointerUp(point, this.getContext());
  }

  cancel(): void {
    const tool = this.gestureTool;
    if (!tool) return;
    this.gestureTool = null;
    const context = this.getContext();
    tool.cancel(context);
    context.editor.cancelDraft();
  }

  getPreview(): ToolPreview | null {
    return this.tool?.getPreview(this.getContext()) ?? null;
  }
}
