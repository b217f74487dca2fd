// CommonJS, because Jest cannot parse import.meta.
module.exports = require.resolve('./pdfWorker.js');
