import type { SheetSource } from './SheetSource';

/** A phone gives the second type to a file without an extension, whose content then decides. */
export const PDF_MIME_TYPES = ['application/pdf', 'application/octet-stream'];

export const pdfSource: SheetSource = {
  label: 'PDF',
  description: 'Mark up a drawing or a whole set',
  icon: 'file-pdf-box',
  feature: 'pdfImport',
  async start({ app, navigation, projectId }) {
    const file = await app.services.pickers.pickDocument(PDF_MIME_TYPES);
    if (file) navigation.navigate('PdfManager', { file, projectId });
    return [];
  },
};
