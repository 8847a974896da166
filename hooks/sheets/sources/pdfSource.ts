import type { SheetSource } from './SheetSource';

export const PDF_MIME_TYPES = ['application/pdf'];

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
