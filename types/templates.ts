import type { Paper } from './document';
import type { ElementBase } from './elements';

export type TemplateKind = 'grid' | 'dot' | 'isometric' | 'titleBlock' | 'siteSurvey';

/** The preprinted lines of a built-in template. They cover `paper` and follow the sheet's scale. */
export interface TemplateBackground extends ElementBase {
  readonly kind: 'templateBackground';
  readonly template: TemplateKind;
  readonly paper: Paper;
}
