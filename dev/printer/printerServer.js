import { startJsonServer } from '../http/jsonServer.js';
import { createPdfPrinter } from './pdfPrinter.js';

export const startPrinterServer = async ({ port, allowedOrigin }) => {
  const printer = createPdfPrinter();
  const server = await startJsonServer({
    port,
    allowedOrigin,
    routes: { '/print': printer.printHtml },
  });
  return { close: () => Promise.all([server.close(), printer.close()]) };
};
